import { extractEnumValues, extractLimits } from './schemaLimits';

test('extractLimits omits properties and schemas that have no limits', () => {
  const limits = extractLimits({
    Task: { properties: { id: { type: 'string' }, title: { minLength: 5, maxLength: 120 } } },
    Page: { properties: { cursor: { type: 'string' } } },
  });

  expect(limits).toEqual({ Task: { title: { minLength: 5, maxLength: 120 } } });
});

test('extractLimits follows a reference inside a nullable property', () => {
  const limits = extractLimits({
    Stage: { enum: ['phd', 'postdoc'] },
    User: {
      properties: { stage: { anyOf: [{ $ref: '#/components/schemas/Stage' }, { type: 'null' }] } },
    },
  });

  expect(limits.User).toEqual({ stage: { values: ['phd', 'postdoc'] } });
});

test('extractLimits merges the properties of an extended schema', () => {
  const limits = extractLimits({
    Base: { properties: { rating: { maximum: 5 } } },
    Review: {
      allOf: [
        { $ref: '#/components/schemas/Base' },
        { properties: { comment: { minLength: 20 } } },
      ],
    },
  });

  expect(limits.Review).toEqual({ rating: { maximum: 5 }, comment: { minLength: 20 } });
});

test('extractLimits includes the element limits of an array', () => {
  const limits = extractLimits({
    Task: { properties: { fields: { maxItems: 5, items: { maxLength: 60 } } } },
  });

  expect(limits.Task).toEqual({ fields: { maxItems: 5, items: { maxLength: 60 } } });
});

test('extractEnumValues omits null from a nullable enum', () => {
  expect(extractEnumValues({ Stage: { enum: ['phd', null] } })).toEqual({ Stage: ['phd'] });
});
