import { CommonActions } from '@react-navigation/native';

/** An action that changes a tab's params as a step of its own, which Back undoes. */
export const stepTo = (params) => ({ ...CommonActions.setParams(params), isStep: true });

/** Teaches the tabs' router `stepTo`. Its history must be `fullHistory`, which remembers params. */
export const withSteps = (router) => ({
  getStateForAction: (state, action, options) =>
    router.getStateForAction(
      action.isStep ? { ...state, history: [...state.history, state.history.at(-1)] } : state,
      action,
      options,
    ),
});
