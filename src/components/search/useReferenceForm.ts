import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Commune, Parcel } from '../../domain/api.gen';
import { COMMUNE_ZOOM, panCamera } from '../../domain/camera';
import { useDescribeError } from '../../hooks/useDescribeError';
import { ApiError } from '../../services/errors';
import { findParcels } from '../../services/parcels';
import { getCommunesQuery, useCommuneSearch } from '../../services/search';
import { useApi } from '../../services/SessionProvider';
import { showArea } from '../../stores/mapSelection';

/** The form covers the top of the map, so the commune is centred this many dp lower. */
const FORM_OFFSET = 190;

type Values = { commune: string; section: string; number: string };

export function useReferenceForm(onFound: (parcels: Parcel[]) => void) {
  const { t } = useTranslation('search');
  const api = useApi();
  const queryClient = useQueryClient();
  const describeError = useDescribeError();
  const { control, handleSubmit, setValue, setError, clearErrors, setFocus, formState } =
    useForm<Values>({ defaultValues: { commune: '', section: '', number: '' } });
  const [commune, setCommune] = useState<Commune>();
  const communeText = useWatch({ control, name: 'commune' });
  const suggestions = useCommuneSearch(commune ? '' : communeText);

  function chooseCommune(choice: Commune) {
    setCommune(choice);
    setValue('commune', choice.name);
    clearErrors('commune');
    showArea(panCamera({ center: choice.center, zoom: COMMUNE_ZOOM }, { x: 0, y: -FORM_OFFSET }));
  }

  /** Text that matches several communes is never guessed: 13100 is a postcode and an INSEE code. */
  async function resolveCommune(text: string): Promise<Commune | undefined> {
    const [first, second] = await queryClient.fetchQuery(getCommunesQuery(api, text));
    if (first && !second) {
      chooseCommune(first);
      return first;
    }
    const message = t(first ? 'reference.ambiguousCommune' : 'reference.unknownCommune');
    setError('commune', { message }, { shouldFocus: true });
  }

  async function searchParcels(values: Values) {
    const fields = ['commune', 'section', 'number'] as const;
    const emptyFields = fields.filter((field) => values[field].trim() === '');
    for (const field of emptyFields) setError(field, { message: t(`reference.required.${field}`) });
    if (emptyFields[0]) return setFocus(emptyFields[0]);

    const section = values.section.trim().toUpperCase();
    const number = values.number.trim();
    const target = commune ?? (await resolveCommune(values.commune.trim()));
    if (!target) return;
    const parcels = await findParcels(api, { insee: target.inseeCode, section, number });
    if (parcels.length > 0) return onFound(parcels);
    const message = t('reference.notFound', { section, number, commune: target.name });
    setError('root', { message });
  }

  function showFailure(error: unknown) {
    const field = error instanceof ApiError ? error.field : undefined;
    const message = describeError(error);
    if (field === 'section' || field === 'number') setError(field, { message });
    else setError(field === undefined ? 'root' : 'commune', { message });
  }

  return {
    control,
    commune,
    suggestions,
    setFocus,
    chooseCommune,
    clearCommune: () => setCommune(undefined),
    submitForm: handleSubmit((values) => searchParcels(values).catch(showFailure)),
    isSubmitting: formState.isSubmitting,
    failure: formState.errors.root?.message,
    hasCommuneError: formState.errors.commune !== undefined,
  };
}

export type ReferenceFormState = ReturnType<typeof useReferenceForm>;
