import type { Schemas } from '@/api';
import type { Offering } from '@/api/offerings';

export interface OfferingFormValues extends Required<Schemas['OfferingInput']> {
  /** Text that is typed into a picker and not yet chosen. */
  pendingText: Record<'fields' | 'methods' | 'instruments' | 'country', string>;
}

const EMPTY_PENDING_TEXT = { fields: '', methods: '', instruments: '', country: '' };

export function getOfferingDraftId(offeringId = 'new'): string {
  return `offering:${offeringId}`;
}

export function buildInitialValues({ country }: Schemas['Me']): OfferingFormValues {
  return {
    title: '',
    description: '',
    fields: [],
    methods: [],
    instruments: [],
    workMode: null,
    country,
    isAvailable: true,
    pendingText: EMPTY_PENDING_TEXT,
  };
}

export function buildSavedValues(offering: Offering): OfferingFormValues {
  return {
    title: offering.title,
    description: offering.description,
    fields: offering.fields,
    methods: offering.methods,
    instruments: offering.instruments,
    workMode: offering.workMode,
    country: offering.country,
    isAvailable: offering.isAvailable,
    pendingText: EMPTY_PENDING_TEXT,
  };
}

export function buildOfferingInput({
  pendingText: _pendingText,
  ...values
}: OfferingFormValues): Schemas['OfferingInput'] {
  return values;
}
