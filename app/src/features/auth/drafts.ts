// An expired session takes every screen away, and a phone may end an app that is in the background.
// What was being typed waits here for the same person.
import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSession, useStaff } from '@/platform/session';
import { draftShelf, ignoreFailure, parseStored } from '@/platform/storage';

interface Screen {
  name: string;
  params?: object;
}

interface KeptDraft<Draft = unknown> {
  screen: Screen;
  draft: Draft;
  /** A screen that no longer loads is not forced on its owner a second time. */
  wasReopened?: boolean;
}

const prefixOf = (staffId: string) => `${encodeURIComponent(staffId)}/`;
const keyOf = (staffId: string, { name, params }: Screen) =>
  prefixOf(staffId) + JSON.stringify([name, params]);

const keep = (staffId: string, kept: KeptDraft) =>
  draftShelf.write({ [keyOf(staffId, kept.screen)]: JSON.stringify(kept) }).catch(ignoreFailure);

const forget = (key: string) => void draftShelf.write({ [key]: null }).catch(ignoreFailure);

/** A form's state. It starts from what `useKeepDraft` kept for this person on this screen, if anything. */
export function useDraft<Draft>(blank: () => Draft) {
  const key = keyOf(useStaff().id, useRoute());
  const [draft, setDraft] = useState(
    () => parseStored<KeptDraft<Draft>>(draftShelf.get(key))?.draft ?? blank(),
  );
  useEffect(() => forget(key), [key]);
  const change = (fields: Partial<Draft>) => setDraft((before) => ({ ...before, ...fields }));
  return [draft, change] as const;
}

/** Keeps an unsaved draft when the session expires, and for as long as the app is in the background. */
export function useKeepDraft(draft: unknown, isUnsaved: boolean) {
  const { id } = useStaff();
  const { name, params } = useRoute();
  const key = keyOf(id, { name, params });
  useEffect(() => {
    if (!isUnsaved) return forget(key);
    const keepNow = () => void keep(id, { screen: { name, params }, draft });
    const stops = [
      useSession.subscribe(({ endedBecause }) => endedBecause === 'expired' && keepNow()),
      focusManager.subscribe((isInFront) => (isInFront ? forget(key) : keepNow())),
    ];
    return () => stops.forEach((stop) => stop());
  }, [id, key, name, params, draft, isUnsaved]);
}

/** Takes a person back to what they were writing. */
export function useReopenDrafts() {
  const { id } = useStaff();
  const navigation = useNavigation();
  useEffect(() => {
    for (const kept of draftShelf.values(prefixOf(id)).map(parseStored<KeptDraft>)) {
      if (!kept || kept.wasReopened) continue;
      void keep(id, { ...kept, wasReopened: true });
      navigation.dispatch(CommonActions.navigate(kept.screen.name, kept.screen.params));
    }
  }, [id, navigation]);
}
