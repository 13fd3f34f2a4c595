import XMLBuilder from 'fast-xml-builder';

const builder = new XMLBuilder({
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  suppressEmptyNode: true,
});

/** Elements come out in the order of the keys, with their text escaped. `@name` is an attribute. */
export const xmlDocument = (root: object) => `<?xml version="1.0" encoding="UTF-8"?>\n${builder.build(root)}`;
