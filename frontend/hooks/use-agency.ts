import type { Agency } from '@agency/core/agency/api';
import type { Role } from '@agency/core/accounts/api';
import { ownerMustChooseFirst, planAllows, type PlanNeed } from '@agency/core/agency/subscription';
import { getAgency } from '@/store/agency';
import { useAppSelector } from '@/store/hooks';
import type { ViewedAgent } from '@/store/session';
import { useCached } from './use-read';

export interface AgencyView {
  agency: Agency;
  role: Role;
  isOwner: boolean;
  viewingAs: ViewedAgent | null;
  canEdit: boolean;
  /** Whether a write with this need would go through. */
  allows: (need: PlanNeed) => boolean;
}

/** `components/shell/Upkeep` keeps the agency fresh. */
export function useOptionalAgency(): AgencyView | null {
  const viewingAs = useAppSelector((state) => state.session.viewAs);
  const agency = useCached(getAgency);
  if (!agency) return null;
  const isOwner = agency.role === 'owner';
  const allows = (need: PlanNeed): boolean =>
    viewingAs === null &&
    planAllows(agency.subscriptionState, need) &&
    !(isOwner && ownerMustChooseFirst(agency, need));
  return { agency, role: agency.role, isOwner, viewingAs, canEdit: allows('edit'), allows };
}

/** For screens that need a membership: the gate draws them only once the agency is known. */
export function useAgency(): AgencyView {
  const view = useOptionalAgency();
  if (!view) throw new Error('useAgency needs a membership. Use useOptionalAgency on this screen.');
  return view;
}
