import type { AgencyTables } from '../agencies/tables';
import type { AuthTables } from '../auth/tables';
import type { BillingTables } from '../billing/tables';
import type { BonusTables } from '../bonus/tables';
import type { ChatTables } from '../chat/tables';
import type { CoachingTables } from '../coaching/tables';
import type { FigureTables } from '../figures/tables';
import type { ImportsTables } from '../imports/tables';
import type { PortalTables } from '../portal/tables';
import type { RecruitsTables } from '../recruits/tables';
import type { SystemTables } from '../system/tables';
import type { TargetsTables } from '../targets/tables';
import type { TeamTables } from '../team/tables';
import type { TodayTables } from '../today/tables';

export type Tables = SystemTables &
  AuthTables &
  AgencyTables &
  FigureTables &
  BillingTables &
  ImportsTables &
  PortalTables &
  TargetsTables &
  TeamTables &
  BonusTables &
  TodayTables &
  RecruitsTables &
  ChatTables &
  CoachingTables;
