import { COMMENTS } from './text/comments.js';
import { LIFE_POSTS } from './text/life-posts.js';
import { LODGING_POSTS } from './text/lodging-posts.js';
import { TRADE_POSTS } from './text/trade-posts.js';

const TEXT_BY_BOARD = { lodging: LODGING_POSTS, trade: TRADE_POSTS, life: LIFE_POSTS };

// `pictures` names files in ./pictures.
const DETAILS_BY_POST = {
  sinchonStudio: { author: 'minhanh', ageHours: 2, pictures: ['bedroom', 'kitchen', 'window'] },
  mangwonFlatmate: { author: 'jiwoo', ageHours: 5, pictures: ['sofa', 'kitchen'] },
  quietGoshiwon: { author: 'haruka', ageHours: 26, pictures: ['desk'] },
  konkukSublet: { author: 'xinyi', ageHours: 40, pictures: ['window', 'bedroom'] },
  depositChecklist: { author: 'premium', ageHours: 55 },
  suspiciousOffer: { author: 'bestdeal', ageHours: 60, pictures: ['window'] },
  ansanRoom: { author: 'bao', ageHours: 80 },
  busanShareHouse: { author: 'maria', ageHours: 110, pictures: ['kitchen', 'sofa'] },
  semiBasement: { author: 'wei', ageHours: 150 },
  anamBoarding: { author: 'aziz', ageHours: 200, pictures: ['bedroom'] },

  fridge: { author: 'haruka', ageHours: 3, pictures: ['fridge'], priceKrw: 80_000 },
  bicycle: { author: 'daniel', ageHours: 7, pictures: ['bicycle'], priceKrw: 95_000 },
  riceCooker: { author: 'thu', ageHours: 20, pictures: ['rice-cooker'], priceKrw: 25_000 },
  bankAccounts: { author: 'bestdeal', ageHours: 22 },
  textbooks: { author: 'wei', ageHours: 30, pictures: ['books'], priceKrw: 30_000 },
  desk: { author: 'aziz', ageHours: 52, pictures: ['desk'], priceKrw: 45_000 },
  lamp: { author: 'premium', ageHours: 75, pictures: ['lamp'], priceKrw: 0 },
  microwave: { author: 'xinyi', ageHours: 100, pictures: ['microwave'], priceKrw: 20_000 },
  sofa: { author: 'jiwoo', ageHours: 140, pictures: ['sofa'], priceKrw: 70_000 },
  suitcase: { author: 'ren', ageHours: 190, pictures: ['suitcase'], priceKrw: 40_000 },

  residenceCard: { author: 'maria', ageHours: 4 },
  rubbish: { author: 'jiwoo', ageHours: 9 },
  bankAccount: { author: 'xinyi', ageHours: 24 },
  groceries: { author: 'thu', ageHours: 33 },
  hiking: { author: 'ren', ageHours: 47, pictures: ['mountain'] },
  transfers: { author: 'haruka', ageHours: 70 },
  unpaidWages: { author: 'bao', ageHours: 96 },
  languageExchange: { author: 'jiwoo', ageHours: 120 },
  heating: { author: 'member', ageHours: 160 },
  healthCertificate: { author: 'wei', ageHours: 210 },
};

// Oldest first within a post. Columns: post, author, text.
const COMMENT_ROWS = [
  ['sinchonStudio', 'daniel', 'askMaintenanceFee'],
  ['sinchonStudio', 'minhanh', 'onlyGasExtra'],
  ['mangwonFlatmate', 'thu', 'askViewing'],
  ['mangwonFlatmate', 'jiwoo', 'afternoonWorks'],
  ['quietGoshiwon', 'wei', 'thanks'],
  ['konkukSublet', 'ren', 'askMaintenanceFee'],
  ['konkukSublet', 'xinyi', 'onlyGasExtra'],
  ['depositChecklist', 'bao', 'thanks'],
  ['ansanRoom', 'bestdeal', 'loanSpam'],
  ['semiBasement', 'jiwoo', 'checkMould'],
  ['fridge', 'xinyi', 'askViewing'],
  ['fridge', 'haruka', 'afternoonWorks'],
  ['bicycle', 'aziz', 'askAvailable'],
  ['textbooks', 'minhanh', 'askAvailable'],
  ['lamp', 'ren', 'askAvailable'],
  ['residenceCard', 'haruka', 'thanks'],
  ['rubbish', 'sita', 'thanks'],
  ['bankAccount', 'minhanh', 'sameHere'],
  ['groceries', 'bao', 'tryMarket'],
  ['transfers', 'daniel', 'sameHere'],
  ['languageExchange', 'ren', 'askBeginners'],
  ['languageExchange', 'jiwoo', 'beginnersWelcome'],
  ['heating', 'jiwoo', 'awayMode'],
];

export const SOLD_POST_KEYS = ['microwave'];

export const POSTS = Object.entries(TEXT_BY_BOARD).flatMap(([board, textByPost]) =>
  Object.entries(textByPost).map(([key, text]) => ({
    key,
    board,
    pictures: [],
    ...text,
    ...DETAILS_BY_POST[key],
    comments: COMMENT_ROWS.filter(([postKey]) => postKey === key).map(([, author, textKey]) => ({
      key: `${key}/${textKey}`,
      author,
      body: COMMENTS[textKey],
    })),
  })),
);
