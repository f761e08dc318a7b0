import { z } from 'zod';
import { ELIGIBILITY_CHECKS, type Eligibility, type EligibilityCriteria } from './eligibility';
import { handleIn } from './handle';
import { was } from '../contract/edits';
import type { Endpoints, Refusals } from '../contract/endpoint';
import { count, done, id, idParams, instant, name, text } from '../contract/fields';

export const RECRUIT_STAGES = ['lead', 'contacted', 'eligibility', 'offer', 'signed', 'rejected'] as const;
export type RecruitStage = (typeof RECRUIT_STAGES)[number];

const followers = count.max(1_000_000_000);

/** What a person types or ticks. The form and the server both check it with this. */
export const recruitFields = z.object({
  name,
  handle: z
    .string()
    .overwrite(handleIn)
    .pipe(
      text(100)
        .min(1)
        .regex(/^[^/]*$/, 'Expected a handle, or a link that names one'),
    ),
  followers,
  ageConfirmed: z.boolean(),
  noOtherAgency: z.boolean(),
  liveDaysLast30: count.max(30),
  notes: text(2_000),
  stage: z.enum(RECRUIT_STAGES),
});
export type RecruitFields = z.infer<typeof recruitFields>;

const eligibility = z.object({
  eligible: z.boolean(),
  minFollowers: count,
  results: z.array(z.object({ criterion: z.enum(ELIGIBILITY_CHECKS), passed: z.boolean() })),
}) satisfies z.ZodType<Eligibility>;

const recruit = z.object({
  id,
  agentId: id,
  agentName: z.string(),
  name: z.string(),
  handle: z.string(),
  followers: count,
  ageConfirmed: z.boolean(),
  noOtherAgency: z.boolean(),
  liveDaysLast30: count,
  notes: z.string(),
  stage: z.enum(RECRUIT_STAGES),
  /** `null` until checked, and again once an edit to the recruit or the criteria changes the result. */
  eligibility: eligibility.nullable(),
  updatedAt: instant,
});
export type Recruit = z.infer<typeof recruit>;

export const eligibilityCriteria = z.object({
  requireAdult: z.boolean(),
  minFollowers: followers,
  requireNoOtherAgency: z.boolean(),
}) satisfies z.ZodType<EligibilityCriteria>;

const { shape } = recruitFields;

export const recruitsApi = {
  listRecruits: {
    method: 'GET',
    path: '/recruits',
    summary: "The caller's recruits, or all of them for the owner, last changed first",
    reply: z.object({ recruits: z.array(recruit) }),
  },
  createRecruit: {
    method: 'POST',
    path: '/recruits',
    summary: "Add a recruit to the caller's pipeline",
    body: recruitFields.extend({
      ageConfirmed: shape.ageConfirmed.default(false),
      noOtherAgency: shape.noOtherAgency.default(false),
      liveDaysLast30: shape.liveDaysLast30.default(0),
      notes: shape.notes.default(''),
      stage: shape.stage.default('lead'),
    }),
    reply: recruit,
  },
  getRecruit: {
    method: 'GET',
    path: '/recruits/:id',
    summary: 'One recruit',
    params: idParams,
    reply: recruit,
  },
  updateRecruit: {
    method: 'PATCH',
    path: '/recruits/:id',
    summary: 'Edit a recruit, or move them to another stage',
    params: idParams,
    body: recruitFields.partial().extend({ was }),
    reply: recruit,
  },
  deleteRecruit: {
    method: 'DELETE',
    path: '/recruits/:id',
    summary: 'Delete a recruit',
    params: idParams,
    reply: done,
  },
  checkEligibility: {
    method: 'POST',
    path: '/recruits/:id/eligibility',
    summary: "Run the agency's criteria on a recruit",
    params: idParams,
    reply: recruit,
  },
  getEligibilityCriteria: {
    method: 'GET',
    path: '/settings/eligibility',
    summary: 'What a recruit must meet',
    reply: eligibilityCriteria,
  },
  setEligibilityCriteria: {
    method: 'PUT',
    path: '/settings/eligibility',
    summary: 'Change what a recruit must meet',
    body: eligibilityCriteria.partial().extend({ was }),
    reply: eligibilityCriteria,
  },
} as const satisfies Endpoints;

export const recruitsRefusals = { too_many_recruits: 409 } as const satisfies Refusals;
