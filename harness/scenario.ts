import { z } from 'zod';
import { polygonFault } from '../src/domain/fenceShape';
import {
  commandKindSchema,
  fenceRulesSchema,
  fenceSchema,
} from '../src/domain/records';

const LONGEST_S = 31 * 86_400;
const seconds = z.number().min(-LONGEST_S).max(LONGEST_S);

const FENCE_FIELDS = fenceSchema.options.flatMap(({ shape }) =>
  Object.keys(shape),
);

const stepOf = <Action extends string, Fields extends z.ZodRawShape>(
  actions: [Action, ...Action[]],
  fields: Fields,
) => z.strictObject({ at: seconds, do: z.enum(actions), ...fields });

// Degrees may be out of range, to play a faulty receiver, but must fit the wire's 32 bits.
const degrees = z.number().min(-214).max(214);

const stepSchema = z.discriminatedUnion('do', [
  stepOf(['fix'], {
    lat: degrees,
    lon: degrees,
    accuracyM: z.number().min(0).nullish(),
    speedMps: z.number().min(0).nullish(),
  }),
  stepOf(
    ['noPosition', 'sleep', 'wake', 'leaveRange', 'enterRange', 'reboot'],
    {},
  ),
  stepOf(['arm', 'disarm', 'stop'], {}),
  stepOf(['repeat'], { back: z.int().min(0).default(0) }),
  stepOf(['acks'], { on: z.boolean() }),
  stepOf(['send'], {
    kind: commandKindSchema,
    intensity: z.number().nullish(),
  }),
  stepOf(['editFence'], { changes: z.record(z.string(), z.unknown()) }),
  stepOf(['freeze'], {
    seconds: seconds.min(0),
    dozing: z.boolean().optional(),
  }),
  stepOf(['shiftClock'], { seconds: z.number().min(-1e10).max(1e10) }),
]);

const validFence = fenceRulesSchema.superRefine((fence, context) => {
  const fault = fence.shape === 'polygon' && polygonFault(fence.vertices, 'ft');
  if (fault) {
    context.addIssue(fault);
  }
});

const scenarioSchema = z
  .object({
    fence: validFence,
    steps: z.array(stepSchema),
    until: seconds.min(0),
  })
  .superRefine(({ fence, steps }, context) => {
    let edited: object = fence;
    let positions = 0;
    for (const { step, index } of inTimeOrder(steps)) {
      const refuse = (message: string, ...path: PropertyKey[]) =>
        context.addIssue({
          code: 'custom',
          message,
          path: ['steps', index, ...path],
        });
      if (step.do === 'fix' || step.do === 'noPosition') {
        positions++;
      } else if (step.do === 'repeat' && step.back >= positions) {
        refuse('the collar has not sent that many positions yet');
      } else if (step.do === 'editFence') {
        Object.keys(step.changes)
          .filter(field => !FENCE_FIELDS.includes(field))
          .forEach(field => refuse(`a fence has no field "${field}"`));
        edited = { ...edited, ...step.changes };
        const [issue] = validFence.safeParse(edited).error?.issues ?? [];
        if (issue) {
          refuse(issue.message, 'changes', ...issue.path);
        }
      }
    }
  });

export type Step = z.infer<typeof stepSchema>;
export type Scenario = z.infer<typeof scenarioSchema>;

export const inTimeOrder = (steps: readonly Step[]) =>
  steps
    .map((step, index) => ({ step, index }))
    .sort((a, b) => a.step.at - b.step.at);

/** Throws a one-line message that names the scenario and step, counted from 1. */
export function parseScenarios(json: unknown): Scenario[] {
  const { data, error } = z.array(scenarioSchema).safeParse(json);
  if (data) {
    return data;
  }
  const [scenario, ...path] = error.issues[0]?.path ?? [];
  if (scenario === undefined) {
    throw new Error('the file must hold an array of scenarios');
  }
  const [field, index, ...within] = path;
  const where =
    field === 'steps' && index !== undefined
      ? [`step ${Number(index) + 1}`, within.join('.')]
      : [path.join('.')];
  const place = [`scenario ${Number(scenario) + 1}`, ...where].filter(Boolean);
  throw new Error(`${place.join(', ')}: ${error.issues[0]?.message}`);
}
