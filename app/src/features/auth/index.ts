export { useDraft, useKeepDraft, useReopenDrafts } from './drafts';
export { SignInScreen } from './SignInScreen';
