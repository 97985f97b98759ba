import { ApiError, type ErrorCode } from './errors.ts';

/** Why an action is not allowed. A plain value, because listing actions computes many of them. */
export interface Refusal {
  code: ErrorCode;
  userMessage: string;
  /** With `invalid_input`: the request property that the message belongs to. */
  fieldName?: string;
}

/** The rules of one resource. `State` is the resource as one viewer, who may read it, sees it. */
export interface Policy<State, Action extends string> {
  /** Every action, in the order of `allowedActions`. */
  actions: readonly Action[];
  findRefusal(state: State, action: Action): Refusal | undefined;
  /** Identifies the resource in logs, so it must not include users' text. */
  describeState(state: State): string;
}

export function isAllowed<State, Action extends string>(
  policy: Policy<State, Action>,
  state: NoInfer<State>,
  action: NoInfer<Action>,
): boolean {
  return policy.findRefusal(state, action) === undefined;
}

export function listAllowedActions<State, Action extends string>(
  policy: Policy<State, Action>,
  state: NoInfer<State>,
): Action[] {
  return policy.actions.filter((action) => isAllowed(policy, state, action));
}

/** Guards a write. Read `state` after taking the locks that keep it true. */
export function assertAllowed<State, Action extends string>(
  policy: Policy<State, Action>,
  state: NoInfer<State>,
  action: NoInfer<Action>,
): void {
  const refusal = policy.findRefusal(state, action);
  if (refusal) {
    const { code, userMessage, fieldName } = refusal;
    throw new ApiError(code, userMessage, {
      detail: `${policy.describeState(state)} does not allow action "${action}"`,
      fieldErrors: fieldName === undefined ? undefined : { [fieldName]: userMessage },
    });
  }
}
