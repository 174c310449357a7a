@font-face {
  font-family: Pretendard;
  font-weight: 500;
  font-display: swap;
  src: url(latin-500.woff2) format('woff2');
  unicode-range: U+0-22FF;
}
@font-face {
  font-family: Pretendard;
  font-weight: 500;
  font-display: swap;
  src: url(hangul-500.woff2) format('woff2');
  unicode-range: U+3131-3163, U+AC00-D7A3;
}
@font-face {
  font-family: Pretendard;
  font-weight: 700;
  font-display: swap;
  src: url(latin-700.woff2) format('woff2');
  unicode-range: U+0-22FF;
}
@font-face {
  font-family: Pretendard;
  font-weight: 700;
  font-display: swap;
  src: url(hangul-700.woff2) format('woff2');
  unicode-range: U+3131-3163, U+AC00-D7A3;
}
@font-face {
  font-family: Pretendard;
  font-weight: 800;
  font-display: swap;
  src: url(latin-800.woff2) format('woff2');
  unicode-range: U+0-22FF;
}
@font-face {
  font-family: Pretendard;
  font-weight: 800;
  font-display: swap;
  src: url(hangul-800.woff2) format('woff2');
  unicode-range: U+3131-3163, U+AC00-D7A3;
}
