import assert from 'node:assert/strict';
import { test } from 'node:test';

import { LANGUAGES } from '../../domain/languages.js';
import { detectLanguage } from '../../server/features/translation/detect-language.js';

const UNAMBIGUOUS_TEXTS = {
  ko: [
    '내일 갈게요',
    'iPhone 15 Pro Max 팝니다',
    'ㅋㅋㅋ',
    '여기 보세요 https://example.com/a/long/path/to/the/room',
  ],
  en: [
    'Looking for a room near 신촌',
    'Where can I get good phở in Seoul?',
    'FREE FRIDGE, PICK UP TODAY',
    'My name is Nguyễn Thị Hương and I can start tomorrow',
    'Thank you',
    'hello',
    'Can I come at ten?',
  ],
  vi: [
    'can tim phong 신촌',
    'cam on',
    'ok anh',
    'Bán tủ lạnh Samsung',
    'em muon xin viec lam them',
    'Cảm ơn',
    'Xin chào',
  ],
  ja: ['冷蔵庫を譲ります', '홍대の近くで部屋を探しています', 'ソファ 無料', '新村駅 徒歩5分'],
  zh: ['我在홍대附近找房子', '出售二手冰箱，价格可以商量吗', '請問這個還有嗎'],
};

for (const [expected, texts] of Object.entries(UNAMBIGUOUS_TEXTS)) {
  for (const text of texts) {
    test(`"${text}" is ${expected}, whoever wrote it`, () => {
      for (const authorLanguage of LANGUAGES) {
        assert.equal(detectLanguage([text], authorLanguage), expected, `by ${authorLanguage}`);
      }
    });
  }
}

const AMBIGUOUS_TEXTS = [
  ['冷蔵庫 無料', 'ja', 'ja'],
  ['家具', 'ja', 'ja'],
  ['家具', 'en', 'zh'],
  ['ok', 'vi', 'vi'],
  ['ok', 'en', 'en'],
  ['50,000 👍', 'ko', 'ko'],
];

for (const [text, authorLanguage, expected] of AMBIGUOUS_TEXTS) {
  test(`"${text}" by a user of ${authorLanguage} is ${expected}`, () => {
    assert.equal(detectLanguage([text], authorLanguage), expected);
  });
}
