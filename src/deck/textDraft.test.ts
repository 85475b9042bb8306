import { findDraftTarget } from './textDraft';

it('skips a blank point when it converts a tapped point to its input', () => {
  const draft = { points: ['Oak', '', 'Elm'] };

  expect(findDraftTarget(draft, { field: 'points', index: 1 })).toEqual({
    field: 'points',
    index: 2,
  });
});
