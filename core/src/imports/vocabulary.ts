import type { TierMove } from '../figures/readings';

// What the portal's export calls things. To support another language, add its words to these tables.
// They are compared without case, accents, spacing or the kind of apostrophe.

export const EXPORT_FIELDS = [
  'period',
  'handle',
  'diamonds',
  'creatorId',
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
  null,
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
  status: ['Status', 'Estado'],
};

/** A part of a header that gives away one of the portal's other exports. */
export const OTHER_EXPORTS = [
  { kind: 'manage_creators', name: 'Manage creators', mark: 'L30D' },
  { kind: 'task', name: 'Task', mark: 'Data Month' },
] as const;

export const DURATION_UNITS: Record<'hours' | 'minutes' | 'seconds', string[]> = {
  hours: ['h', 'hr', 'hrs', 'hour', 'hours', 'Std', '時間', '小时', 'ч', 'sa', 'jam', 'س'],
  minutes: ['m', 'min', 'mins', 'minute', 'minutes', '分', '分钟', 'мин', 'dk', 'menit', 'د'],
  seconds: ['s', 'sec', 'secs', 'second', 'seconds', 'Sek', 'seg', '秒', 'с', 'сек', 'sn', 'detik', 'ث'],
};

export const TIER_STATUSES: Record<TierMove, string[]> = {
  ranked_up: ['Ranked up', 'Subiu de nível'],
  maintained: ['Maintained', 'Tier maintained', 'Mantido'],
  not_maintained: ['Not maintained', 'Tier not maintained', 'Não foi mantido'],
};

export const LEFT_STATUSES = ['Quit', 'Saiu'];

/** The form in which words are compared. */
export function wordKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\s\p{Cf}\u0300-\u036f'‘’ʼ`_]/gu, '');
}

/** Turns a table of meanings and their words into a look-up by `wordKey`. */
export function meaningsOf<Meaning extends string>(words: Record<Meaning, string[]>): Map<string, Meaning> {
  const meanings = Object.keys(words) as Meaning[];
  return new Map(meanings.flatMap((meaning) => words[meaning].map((word) => [wordKey(word), meaning])));
}
