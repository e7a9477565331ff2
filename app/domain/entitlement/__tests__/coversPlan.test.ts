import { PLAN_IDS, type PlanId } from '../../records/entitlement';
import { coversPlan } from '../coversPlan';
import { deriveEntitlement } from '../deriveEntitlement';

describe('coversPlan', () => {
  it.each<[PlanId[], PlanId[]]>([
    [[], []],
    [['monthly'], ['monthly', 'yearly']],
    [['yearly'], ['monthly', 'yearly']],
    [['lifetime'], ['monthly', 'yearly', 'lifetime']],
  ])('owning %j covers %j', (ownedPlanIds, expectedPlanIds) => {
    const entitlement = deriveEntitlement(
      ownedPlanIds.map((planId) => ({ planId })),
      new Date(0),
    );

    expect(PLAN_IDS.filter((planId) => coversPlan(entitlement, planId))).toEqual(expectedPlanIds);
  });
});
