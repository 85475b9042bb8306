import { accentHexSchema, topicSchema } from './inputSchemas';

describe('topicSchema', () => {
  it('converts a pasted multi-line topic to one trimmed line', () => {
    expect(topicSchema.parse(' Quarterly\r\nsales review\n')).toBe('Quarterly sales review');
  });

  it.each(['abc', '😀'.repeat(200)])('accepts a topic at a length boundary', (topic) => {
    expect(topicSchema.parse(topic)).toBe(topic);
  });

  it.each([
    ['   ', 'Your topic needs at least 3 characters.'],
    [' ab ', 'Your topic needs at least 3 characters.'],
    ['\u200B\u200E\u2060', 'Your topic needs at least 3 characters.'],
    ['a'.repeat(201), 'Shorten your topic to 200 characters.'],
  ])('rejects %j with the reason', (topic, expectedMessage) => {
    expect(topicSchema.safeParse(topic).error.issues[0].message).toBe(expectedMessage);
  });
});

describe('accentHexSchema', () => {
  it.each(['ff6600', ' #Ff6600 ', '#f60', '##FF6600', '＃ＦＦ６６００'])(
    'normalizes %j to #FF6600',
    (text) => {
      expect(accentHexSchema.parse(text)).toBe('#FF6600');
    }
  );

  it.each(['', '#ff66', 'orange', '#GG6600', '#FF660080'])('rejects %j', (text) => {
    expect(accentHexSchema.safeParse(text).success).toBe(false);
  });
});
