import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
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

/** Where a form keeps its tags of each kind. */
export type TagListFields<Values extends FieldValues> = Record<TagKind, TagListField<Values>>;

/** Whether the tag is not chosen and its list has room for it. */
export function isTagOffered({ kind, label }: TagReference, lists: TagLists): boolean {
  const { labels, maxCount } = lists[kind];
  return labels.length < maxCount && !labels.includes(label);
}

function useTagList<Values extends FieldValues>(
  control: Control<Values>,
  { name, maxCount }: TagListField<Values>,
): TagList {
  const { field } = useController({ control, name });
  function changeLabels(labels: string[]): void {
    field.onChange(labels);
    // The "onTouched" mode clears an error only after a blur.
    field.onBlur();
  }
  return { labels: field.value, maxCount, onChange: changeLabels };
}

export function useTagLists<Values extends FieldValues>(
  control: Control<Values>,
  fields: TagListFields<Values>,
): TagLists {
  return {
    field: useTagList(control, fields.field),
    method: useTagList(control, fields.method),
    instrument: useTagList(control, fields.instrument),
  };
}
