import { foldText } from '../text/search';
import type { TargetMeasure } from './measures';

/** What a column of values can hold. A level stands for its days and hours. */
export type ValueRole = TargetMeasure | 'level';

/**
 * `sure` is "Hours target". `bare` is "Hours", which may as well be a result. `loose` has further words that
 * may change its sense, as in "Last month's target" or "Hours left".
 */
export interface TitleReading {
  role: ValueRole;
  fit: 'sure' | 'bare' | 'loose';
  /** False for a plain "Target", which means diamonds. */
  namesRole: boolean;
  saysTarget: boolean;
}

const LONGEST_TITLE = 80;

function folded(words: string): string[] {
  return foldText(words).trim().split(/\s+/);
}

/** Matches inside words too, since German joins them and Chinese has no spaces. */
function anyOf(words: string): RegExp {
  const longestFirst = folded(words).sort((a, b) => b.length - a.length);
  return new RegExp(longestFirst.join('|'), 'g');
}

const TARGET =
  anyOf(`targets target goals goal quota ziele ziel objetivos objetivo metas meta objectifs objectif
  sasaran цель цели план hedefi hedef الهدف هدف المستهدفة المستهدف 目标 目標`);

/** Diamonds come first, as "diamante" would otherwise be taken for "dia". */
const ROLE_WORDS: [ValueRole, RegExp][] = [
  [
    'diamonds',
    anyOf(`diamonds diamond diamanten diamantes diamante diamants diamant berlian алмазы алмазов алмазам
      бриллианты бриллиантов бриллиантам elmas الألماس ألماس الماس 钻石数 钻石 鑽石`),
  ],
  [
    'hours',
    anyOf(`hours hour hrs duration stunden dauer horas hora duración duração heures heure durée jam durasi
      часы часов часам saati saat süresi الساعات ساعات 小时数 小时 时长 時長`),
  ],
  ['days', anyOf('days day tagen tage días jours hari дни дней дням günleri günü gün الأيام أيام 天数 天數')],
  ['level', anyOf('level stufe niveau nivel уровень seviyesi seviye المستوى مستوى 等级 级别')],
];

/** Words that leave a title's sense as it is. */
const FILLERS = new Set(
  folded(`monthly new valid live of for in s gültige gültigen monats für de del en do da d válidos mensual mensal
    valides mensuel bulanan по на месяц эфира aylık geçerli yayın البث الصالحة الشهري 直播 有效 有效直播 月 本月`),
);

/** Without spaces or punctuation. Under any other title, handles are found by the creators they name. */
const HANDLE_TITLES = folded(`handle username creatorusername creatorsusername anmeldename usuario pseudo
  namapengguna ник kullanıcıadı المعرّف 用户名`);

export function isHandleTitle(title: string): boolean {
  return HANDLE_TITLES.includes(foldText(title).replace(/\P{L}/gu, ''));
}

/** What a column's title says that it holds, in any of the app's languages. */
export function readTitle(title: string): TitleReading | null {
  if (title.length > LONGEST_TITLE || /[%٪]/.test(title)) return null;
  let rest = foldText(title);
  const take = (words: RegExp): boolean => {
    const before = rest;
    rest = rest.replace(words, ' ');
    return rest !== before;
  };
  const saysTarget = take(TARGET);
  const [role, rival] = ROLE_WORDS.flatMap(([each, words]) => (take(words) ? [each] : []));
  const plain = !rival && rest.split(/\P{L}+/u).every((word) => word === '' || FILLERS.has(word));
  if (saysTarget)
    return { role: role ?? 'diamonds', fit: plain ? 'sure' : 'loose', namesRole: !!role, saysTarget };
  // Agencies have names of their own for levels, such as "Activeness level".
  return role
    ? { role, fit: plain || role === 'level' ? 'bare' : 'loose', namesRole: true, saysTarget }
    : null;
}
