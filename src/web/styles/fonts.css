/*
 * Where ranges overlap, the last face wins. Fontsource's own stylesheets put latin-ext after
 * vietnamese, which makes Vietnamese text download both subsets (21 kB more).
 */

@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 400;
  font-display: swap;
  src: url('@fontsource/bricolage-grotesque/files/bricolage-grotesque-latin-ext-400-normal.woff2');
  unicode-range:
    U+0100-02BA, U+02BD-02C5, U+02C7-02CC, U+02CE-02D7, U+02DD-02FF, U+1E00-1E9F, U+20A0-20AA,
    U+20AD-20C0;
}

@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 800;
  font-display: swap;
  src: url('@fontsource/bricolage-grotesque/files/bricolage-grotesque-latin-ext-800-normal.woff2');
  unicode-range:
    U+0100-02BA, U+02BD-02C5, U+02C7-02CC, U+02CE-02D7, U+02DD-02FF, U+1E00-1E9F, U+20A0-20AA,
    U+20AD-20C0;
}

@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 400;
  font-display: swap;
  src: url('@fontsource/bricolage-grotesque/files/bricolage-grotesque-vietnamese-400-normal.woff2');
  unicode-range:
    U+0102-0103, U+0110-0111, U+0128-0129, U+0168-0169, U+01A0-01A1, U+01AF-01B0, U+0300-0301,
    U+0303-0304, U+0308-0309, U+0323, U+0329, U+1EA0-1EF9, U+20AB;
}

@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 800;
  font-display: swap;
  src: url('@fontsource/bricolage-grotesque/files/bricolage-grotesque-vietnamese-800-normal.woff2');
  unicode-range:
    U+0102-0103, U+0110-0111, U+0128-0129, U+0168-0169, U+01A0-01A1, U+01AF-01B0, U+0300-0301,
    U+0303-0304, U+0308-0309, U+0323, U+0329, U+1EA0-1EF9, U+20AB;
}

@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 400;
  font-display: swap;
  src: url('@fontsource/bricolage-grotesque/files/bricolage-grotesque-latin-400-normal.woff2');
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+02C6, U+02DA, U+02DC, U+2000-206F, U+20AC,
    U+2122, U+2212;
}

@font-face {
  font-family: 'Bricolage Grotesque';
  font-weight: 800;
  font-display: swap;
  src: url('@fontsource/bricolage-grotesque/files/bricolage-grotesque-latin-800-normal.woff2');
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+02C6, U+02DA, U+02DC, U+2000-206F, U+20AC,
    U+2122, U+2212;
}

@font-face {
  font-family: 'Martian Mono';
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource/martian-mono/files/martian-mono-latin-600-normal.woff2');
}
