import { get } from 'es-toolkit/compat';
import document from '../../openapi.json' with { type: 'json' };

/** `schema` and every schema nested in it, each with a path such as `body.places.0.id`. */
function listFields(path, schema) {
  if (schema.$ref) return listFields(path, get(document, schema.$ref.split('/').slice(1)));

  const alternatives = schema.anyOf ?? schema.oneOf;
  if (alternatives) return alternatives.flatMap(alternative => listFields(path, alternative));

  const children = schema.items ? { 0: schema.items } : (schema.properties ?? {});
  return [
    { path, schema },
    ...Object.entries(children).flatMap(([key, child]) => listFields(`${path}.${key}`, child)),
  ];
}

function listRequestFields({ parameters = [], requestBody }) {
  return [
    ...parameters.flatMap(parameter =>
      listFields(
        `${parameter.in === 'path' ? 'params' : parameter.in}.${parameter.name}`,
        parameter.schema,
      ),
    ),
    ...Object.values(requestBody?.content ?? {}).flatMap(({ schema }) =>
      listFields('body', schema),
    ),
  ];
}

/** The operations of openapi.json. */
export const operations = Object.entries(document.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({
    route: `${method.toUpperCase()} ${path}`,
    fields: listRequestFields(operation),
  })),
);
