import type { FoodIndex } from '../search/food-index.ts';
import { hasHangul } from '../search/search-words.ts';
import { FILLER_WORDS, NUMBER_WORDS } from './keywords.ts';
import type { Token } from './tokenize.ts';
import { findUnit } from './units.ts';

const CONJUNCTIVE_PARTICLES = ['이랑', '랑', '하고', '와', '과', '에'];
const OTHER_PARTICLES = [
  '으로',
  '로',
  '에는',
  '을',
  '를',
  '은',
  '는',
  '이',
  '가',
  '도',
  '만',
  '이야',
  '야',
  '이에요',
  '예요',
  '입니다',
];
const NUMERAL_AND_COUNTER = /^(.*)(한|두|세|네|다섯|여섯|일곱|여덟|아홉|열|반)(.+)$/;

/** Returns the known words that make up `text`, or null: `계란두개` gives `계란`, `두`, `개`. */
function splitKnownWords(text: string, index: FoodIndex): string[] | null {
  if (findUnit(text) || FILLER_WORDS.has(text) || NUMBER_WORDS.has(text) || index.findByName(text))
    return [text];
  const [, name = '', numeral = '', counter = ''] = NUMERAL_AND_COUNTER.exec(text) ?? [];
  return findUnit(counter) ? [name, numeral, counter].filter((word) => word !== '') : null;
}

function splitKoreanWord(token: Token, index: FoodIndex): Token[] {
  for (const particle of ['', ...CONJUNCTIVE_PARTICLES, ...OTHER_PARTICLES]) {
    if (!token.text.endsWith(particle)) continue;
    const words = splitKnownWords(token.text.slice(0, token.text.length - particle.length), index);
    if (!words) continue;
    if (words[0] === token.text) break;
    let end = token.start;
    const tokens = words.map((text): Token => {
      end += text.length;
      return { type: 'word', text, start: end - text.length, end };
    });
    if (CONJUNCTIVE_PARTICLES.includes(particle)) tokens.push({ ...token, text: '그리고', start: end });
    return tokens;
  }
  return [token];
}

/** Korean attaches particles and counters to the noun. This gives each its own token. */
export function splitKoreanWords(tokens: Token[], index: FoodIndex): Token[] {
  return tokens.flatMap((token) => (hasHangul(token.text) ? splitKoreanWord(token, index) : token));
}
