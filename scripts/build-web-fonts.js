import { readFile, writeFile } from 'node:fs/promises';

import subsetFont from 'subset-font';

const WEIGHT_BY_STYLE = { Medium: 500, Bold: 700, ExtraBold: 800 };

function listIntegers(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function listCharacters(ranges) {
  return String.fromCodePoint(...ranges.flatMap(([first, last]) => listIntegers(first, last)));
}

/** Returns the 2,350 common syllables of KS X 1001. Rarer ones fall back to a system font. */
function listCommonHangul() {
  const bytes = listIntegers(0xb0, 0xc8).flatMap((leadByte) =>
    listIntegers(0xa1, 0xfe).flatMap((trailByte) => [leadByte, trailByte]),
  );
  return new TextDecoder('euc-kr').decode(Uint8Array.from(bytes));
}

const SUBSETS = [
  {
    name: 'latin',
    unicodeRange: 'U+0-22FF',
    text: listCharacters([
      [0x20, 0x1b0],
      [0x300, 0x323],
      [0x1ea0, 0x1ef9],
      [0x2010, 0x2026],
      [0x20a9, 0x20ac],
    ]),
  },
  {
    name: 'hangul',
    unicodeRange: 'U+3131-3163, U+AC00-D7A3',
    text: listCharacters([[0x3131, 0x3163]]) + listCommonHangul(),
  },
];

const fontFaces = [];
for (const [style, weight] of Object.entries(WEIGHT_BY_STYLE)) {
  const font = await readFile(`assets/fonts/Pretendard-${style}.otf`);
  for (const { name, unicodeRange, text } of SUBSETS) {
    const fileName = `${name}-${weight}.woff2`;
    const subset = await subsetFont(font, text, { targetFormat: 'woff2' });
    await writeFile(`public/fonts/${fileName}`, subset);
    fontFaces.push(`@font-face {
  font-family: Pretendard;
  font-weight: ${weight};
  font-display: swap;
  src: url(${fileName}) format('woff2');
  unicode-range: ${unicodeRange};
}
`);
  }
}
await writeFile('public/fonts/fonts.css', fontFaces.join(''));
