import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Draft, DraftKind, DraftValues } from '../stores/drafts';
import { useSchemaForm, type FormSchema } from './useSchemaForm';
import { useServices } from './useServices';

/** Names a draft, and gives its values for as long as the user has changed nothing. */
export interface DraftSource<Kind extends DraftKind> {
  kind: Kind;
  id: string;
  initialValues: DraftValues[Kind];
}

/** Returns the values that earlier steps have saved. It does not subscribe to changes. */
export function useSavedValues<Kind extends DraftKind>({
  kind,
  id,
  initialValues,
}: DraftSource<Kind>): DraftValues[Kind] {
  return useServices().drafts.findDraft(kind, id)?.values ?? initialValues;
}

/** A form that starts from its draft and saves every change to the device. */
export function useFormDraft<
  Kind extends DraftKind,
  Output extends FieldValues,
>({ kind, id, initialValues }: DraftSource<Kind>, schema: FormSchema<Output>) {
  const { drafts } = useServices();
  const getSavedValues = () =>
    drafts.findDraft(kind, id)?.values ?? initialValues;
  const form = useSchemaForm(schema, getSavedValues());

  // Several mounted screens share one draft, so each saves only the field that changed.
  const saveField = useEffectEvent((path: string, values: FieldValues) => {
    const [name = path] = path.split('.');
    drafts.saveDraft(kind, id, { ...getSavedValues(), [name]: values[name] });
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, values }) => name && saveField(name, values),
      }),
    [form],
  );

  return form;
}

/** Updates only while the screen is focused, so that typing in a form above re-renders no list. */
export function useDrafts<Kind extends DraftKind>(kind: Kind): Draft<Kind>[] {
  const { drafts } = useServices();
  const [snapshot, setSnapshot] = useState(() => drafts.listDrafts(kind));

  useFocusEffect(
    useCallback(() => {
      const updateSnapshot = () => setSnapshot(drafts.listDrafts(kind));
      updateSnapshot();
      return drafts.store.subscribe(updateSnapshot);
    }, [drafts, kind]),
  );

  return snapshot;
}
