import type { TierMove } from '../figures/readings';

// What the portal's export calls things. To support another language, add its words to these tables.
// They are compared without case, accents, spacing, a closing colon or the kind of apostrophe.

export const EXPORT_FIELDS = [
  'period',
  'handle',
  'diamonds',
  'creatorId',
  'group',
  'manager',
  'joinTime',
  'liveDuration',
  'liveDays',
  'lastMonthDiamonds',
  'lastMonthDuration',
  'lastMonthLiveDays',
  'tierStatus',
  'status',
] as const;
export type ExportField = (typeof EXPORT_FIELDS)[number];

export const REQUIRED_FIELDS: readonly ExportField[] = ['period', 'handle', 'diamonds'];

/** Columns A to O keep this order in every language where it is known. */
export const USUAL_ORDER: readonly (ExportField | null)[] = [
  'period',
  'creatorId',
  'handle',
  'group',
  'manager',
  'joinTime',
  null,
  'diamonds',
  'liveDuration',
  'liveDays',
  null,
  null,
  'lastMonthDiamonds',
  'lastMonthDuration',
  'lastMonthLiveDays',
];

/** When a file has two headers of one field, the one that comes first here is read. */
export const HEADER_NAMES: Record<ExportField, string[]> = {
  period: [
    'Data period',
    'Periodo de datos',
    'Período dos dados',
    'Période des données',
    'Datenzeitraum',
    'データ期間',
  ],
  creatorId: [
    'Creator ID',
    'ID del creador',
    'ID do criador',
    'ID créateur(trice)',
    'Creator*in-ID',
    'クリエイターID',
  ],
  handle: [
    "Creator's username",
    'Nombre de usuario del creador',
    'Nome do criador',
    "Nom d'utilisateur du/de la créateur(trice)",
    'Creator*innen-Anmeldename',
    'クリエイターのユーザー名',
  ],
  group: ['Group', 'Grupo', 'Groupe', 'Gruppe', 'グループ'],
  manager: ['Creator Network manager', 'Agente', 'Agent', 'クリエイターマネージャー'],
  joinTime: [
    'Join time',
    'Joined time',
    'Hora de incorporación',
    'Horário de ingresso',
    "Date d'établissement de la relation",
    'Beitrittszeit',
  ],
  diamonds: ['Diamonds', 'Diamantes', 'Diamants', 'Diamanten', 'ダイヤモンド'],
  liveDuration: [
    'LIVE duration',
    'Duración de LIVE',
    'Duração da LIVE',
    'Durée de LIVE',
    'LIVE-Dauer',
    'LIVE時間',
    'LIVE duration (hours)',
    'Duración de emisiones LIVE (en horas)',
    'Duración de LIVE (horas)',
    'Duración de LIVE (en horas)',
    'Duração de LIVE (horas)',
    'Duração da LIVE (horas)',
    'Durée de LIVE (en heures)',
    'LIVE時間（時間）',
  ],
  liveDays: [
    'Valid go LIVE days',
    'Días válidos de emisiones LIVE',
    'Dias válidos de início de LIVE',
    'Jours de passage en LIVE valides',
    'Gültige LIVE-Gehen-Tage',
    '有効LIVE日数',
  ],
  lastMonthDiamonds: [
    'Diamonds last month',
    'Diamantes en el último mes',
    'Diamantes do mês passado',
    'Diamants le mois dernier',
    '先月のダイヤモンド数',
  ],
  lastMonthDuration: [
    'LIVE duration (hours) last month',
    'LIVE duration last month',
    'Duración de emisiones LIVE (en horas) durante el último mes',
    'Duração de LIVE (horas) no último mês',
    'Durée de LIVE (en heures) le mois dernier',
    '先月のLIVE時間（時間）',
  ],
  lastMonthLiveDays: [
    'Valid go LIVE days last month',
    'Días válidos de emisiones LIVE del mes pasado',
    'Dias de início de LIVE válidos no mês passado',
    'Jours de passage en LIVE valides le mois dernier',
    '先月の有効LIVE日数',
  ],
  tierStatus: ['Tier status', 'Estado del rango', 'Status do nível', "Statut de l'échelon"],
  status: ['Status', 'Estado', 'Statut', 'Graduation status', 'Estado de graduación', 'Statut du diplôme'],
};

/** The portal's other exports, and the parts of a header that give each away. */
export const OTHER_EXPORTS = {
  manage_creators: { name: 'Manage creators', marks: ['L30D'] },
  task: {
    name: 'Task',
    marks: ['Data Month', 'Mes de datos', 'Mês dos dados', 'Mois des données', 'Datenmonat', 'データ月'],
  },
};

export const DURATION_UNITS: Record<'hours' | 'minutes' | 'seconds', string[]> = {
  hours: [
    'h',
    'hr',
    'hrs',
    'hour',
    'hours',
    'hora',
    'horas',
    'heure',
    'heures',
    'Std',
    'Stunden',
    '時間',
    '小时',
    'ч',
    'часы',
    'часах',
    'sa',
    'saat',
    'jam',
    'س',
    'ساعات',
    'بالساعات',
  ],
  minutes: ['m', 'min', 'mins', 'minute', 'minutes', '分', '分钟', 'мин', 'dk', 'menit', 'د'],
  seconds: ['s', 'sec', 'secs', 'second', 'seconds', 'Sek', 'seg', '秒', 'с', 'сек', 'sn', 'detik', 'ث'],
};

const TIER_STATUSES: Record<TierMove, string[]> = {
  ranked_up: ['Ranked up', 'Subiu de nível'],
  maintained: ['Maintained', 'Tier maintained', 'Mantido'],
  not_maintained: ['Not maintained', 'Tier not maintained', 'Não foi mantido'],
};

/** Of the French wording only parts are known. The first that is found decides. */
const TIER_FRAGMENTS: [fragment: string, move: TierMove][] = [
  ['non maint', 'not_maintained'],
  ['non-maint', 'not_maintained'],
  ['montée', 'ranked_up'],
  ['maintien', 'maintained'],
];

const LEFT_STATUSES = ['Quit', 'Saiu', 'Abandonó', 'Quitter'];

/** What users and spreadsheets call a row that they add under the creators. */
const SUM_LABELS = [
  ...[
    'Total',
    'Totals',
    'Subtotal',
    'Sum',
    'Average',
    'Totales',
    'Suma',
    'Totais',
    'Soma',
    'Totaux',
    'Somme',
  ],
  ...['Summe', 'Gesamt', 'Gesamtergebnis', 'Ergebnis', 'Toplam', 'Jumlah', 'Итого', 'Итог', 'Всего'],
  ...['合計', '合计', '总计', 'المجموع', 'الإجمالي'],
];

/** The form in which words are compared. */
export function wordKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\s\p{Cf}\u0300-\u036f'‘’ʼ`_]/gu, '')
    .replace(/:$/, '');
}

/** Turns a table of meanings and their words into a look-up by `wordKey`. */
export function meaningsOf<Meaning extends string>(words: Record<Meaning, string[]>): Map<string, Meaning> {
  const meanings = Object.keys(words) as Meaning[];
  return new Map(meanings.flatMap((meaning) => words[meaning].map((word) => [wordKey(word), meaning])));
}

const TIER_MOVES_BY_WORD = meaningsOf(TIER_STATUSES);

export function tierMoveOf(status: string): TierMove | null {
  const key = wordKey(status);
  const [, move = null] = TIER_FRAGMENTS.find(([fragment]) => key.includes(wordKey(fragment))) ?? [];
  return TIER_MOVES_BY_WORD.get(key) ?? move;
}

function isOneOf(words: string[]): (word: string) => boolean {
  const keys = new Set(words.map(wordKey));
  return (word) => keys.has(wordKey(word));
}

export const isLeftStatus = isOneOf(LEFT_STATUSES);
const isSumWord = isOneOf(SUM_LABELS);
const isHoursWord = isOneOf(DURATION_UNITS.hours);

export function isSumLabel(text: string): boolean {
  return text.split(' ').some(isSumWord);
}

/** Whether a header gives hours as its unit, as `LIVE duration (hours)` does. */
export function namesHours(header: string): boolean {
  const [, unit = ''] = header.normalize('NFKC').split(/[()]/);
  return unit.split(/[ .]/).some(isHoursWord);
}
