import { screen } from '@testing-library/react-native';

import { pressControl, renderHome } from '@/testing/renderApp';

import openApiDocument from '../../server/openapi.json';

const DISCLOSURES = {
  topic: /^Your topic/,
  language: /language.* you chose/,
  style: /style.* you chose/,
  length: /length you chose/,
  installId: /random ID for this install/,
  'X-Local-Date': /today's date on your phone/,
  Authorization: /store's proof of purchase/,
};

it('discloses every field and header of POST /generate', async () => {
  const fieldNames = Object.keys(openApiDocument.components.schemas.GenerateRequest.properties);
  const headerNames = openApiDocument.paths['/generate'].post.parameters.map(({ name }) => name);
  await renderHome();

  await pressControl('link', /Privacy$/);

  const disclosedNames = Object.keys(DISCLOSURES).filter((name) =>
    screen.queryByText(DISCLOSURES[name])
  );
  expect(new Set(disclosedNames)).toEqual(new Set([...fieldNames, ...headerNames]));
});
