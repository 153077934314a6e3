/* These subsets hold English and Vietnamese. dev/subset-web-fonts.ts generates them. */

@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 400;
  font-display: swap;
  src: url('./fonts/BricolageGrotesque-Regular.woff2');
}

@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 800;
  font-display: swap;
  src: url('./fonts/BricolageGrotesque-ExtraBold.woff2');
}

@font-face {
  font-family: 'Martian Mono';
  font-weight: 600;
  font-display: swap;
  src: url('./fonts/MartianMono-SemiBold.woff2?no-inline');
}

/* A room shows only times in this font, so only the digits are inlined. The last rule wins. */
@font-face {
  font-family: 'Martian Mono';
  font-weight: 600;
  font-display: swap;
  src: url('./fonts/MartianMono-SemiBold-Digits.woff2');
  unicode-range: U+0020, U+0030-003A;
}

/* The browser downloads these only for a Latin character that the subsets lack. */

@font-face {
  font-family: 'Bricolage Grotesque Extended';
  font-weight: 400;
  font-display: swap;
  src: url('@fontsource/bricolage-grotesque/files/bricolage-grotesque-latin-400-normal.woff2');
  unicode-range: U+00A1-00FF, U+0131, U+0152-0153, U+20AC, U+2122;
}

@font-face {
  font-family: 'Bricolage Grotesque Extended';
  font-weight: 800;
  font-display: swap;
  src: url('@fontsource/bricolage-grotesque/files/bricolage-grotesque-latin-800-normal.woff2');
  unicode-range: U+00A1-00FF, U+0131, U+0152-0153, U+20AC, U+2122;
}

@font-face {
  font-family: 'Bricolage Grotesque Extended';
  font-weight: 400;
  font-display: swap;
  src: url('@fontsource/bricolage-grotesque/files/bricolage-grotesque-latin-ext-400-normal.woff2');
  unicode-range: U+0100-0130, U+0132-0151, U+0154-02AF, U+1E00-1E9F;
}

@font-face {
  font-family: 'Bricolage Grotesque Extended';
  font-weight: 800;
  font-display: swap;
  src: url('@fontsource/bricolage-grotesque/files/bricolage-grotesque-latin-ext-800-normal.woff2');
  unicode-range: U+0100-0130, U+0132-0151, U+0154-02AF, U+1E00-1E9F;
}
