import {
  useWatch,
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type SetValueConfig,
} from 'react-hook-form';

import type { TagReference } from '@/api/tags';

type TagKind = TagReference['kind'];

interface TagList {
  labels: string[];
  maxCount: number;
  onChange(labels: string[]): void;
}

export type TagLists = Record<TagKind, TagList>;

interface TagListField<Values extends FieldValues> {
  name: FieldPathByValue<Values, string[]>;
  maxCount: number;
}

/** The part of a form that suggestions use. */
export interface TagForm<Values extends FieldValues> {
  control: Control<Values>;
  setValue(
    name: TagListField<NoInfer<Values>>['name'],
    labels: string[],
    config: SetValueConfig,
  ): void;
}

/** Where a form keeps its tags of each kind. */
export type TagListFields<Values extends FieldValues> = Record<TagKind, TagListField<Values>>;

/** Whether the tag is not chosen and its list has room for it. */
export function isTagOffered({ kind, label }: TagReference, lists: TagLists): boolean {
  const { labels, maxCount } = lists[kind];
  return labels.length < maxCount && !labels.includes(label);
}

// A second `useController` for the field would remove the validation rules of its picker.
function useTagList<Values extends FieldValues>(
  { control, setValue }: TagForm<Values>,
  { name, maxCount }: TagListField<Values>,
): TagList {
  return {
    labels: useWatch({ control, name }),
    maxCount,
    onChange: (labels) => setValue(name, labels, { shouldValidate: true }),
  };
}

export function useTagLists<Values extends FieldValues>(
  form: TagForm<Values>,
  fields: TagListFields<Values>,
): TagLists {
  return {
    field: useTagList(form, fields.field),
    method: useTagList(form, fields.method),
    instrument: useTagList(form, fields.instrument),
  };
}
