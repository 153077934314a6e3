export interface LegalSection {
  title: string
  paragraphs: string[]
  links?: { label: string; url: string }[]
}

export interface LegalDocument {
  sections: LegalSection[]
  /** Precedes the operator's address. It is omitted when the server has no `CONTACT_EMAIL`. */
  contact: LegalSection
}

/** YouTube's developer policies require both links. */
export const YOUTUBE_TERMS_URL = 'https://www.youtube.com/t/terms'
export const GOOGLE_PRIVACY_URL = 'https://www.google.com/policies/privacy'
