import type { AgencyTables } from './agencies';
import type { AuthTables } from './auth';
import type { BillingTables } from './billing';
import type { BonusTables } from './bonus';
import type { ChatTables } from './chat';
import type { CoachingTables } from './coaching';
import type { FigureTables } from './figures';
import type { ImportsTables } from './imports';
import type { PortalTables } from './portal';
import type { RecruitsTables } from './recruits';
import type { StandingTables } from './standings';
import type { SystemTables } from './system';
import type { TargetsTables } from './targets';
import type { TeamTables } from './team';
import type { TodayTables } from './today';

export type Tables = SystemTables &
  AuthTables &
  AgencyTables &
  FigureTables &
  StandingTables &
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
