import { randomUUID } from 'node:crypto';
import { contactInputSchema, contactSchema, idSchema, type ContactInput } from '@landslide/domain';
import { z } from 'zod';
import { instant } from '../clock';
import type { Context } from '../context';
import { addDeleteRoute } from '../http/delete-route';
import { notFound } from '../http/refusal';
import type { App } from '../http/subject';

const PATH = '/emergency-contacts';
const FIELDS = [
  'id',
  'name',
  'category',
  'phone',
  'area',
  'sort_order as sortOrder',
  'updated_at as updatedAt',
] as const;

export function contactRoutes(app: App, { db, clock }: Context): void {
  const config = { access: 'admin' } as const;
  const saving = { body: contactInputSchema, response: { 200: contactSchema } };
  const columnsOf = ({ sortOrder, ...contact }: ContactInput) => ({
    ...contact,
    sort_order: sortOrder,
    updated_at: instant(clock),
  });

  app.get(
    PATH,
    {
      config: { access: 'anyone' },
      schema: { summary: 'The emergency contacts, in order', response: { 200: z.array(contactSchema) } },
    },
    () => db.selectFrom('emergency_contacts').select(FIELDS).orderBy('sort_order').orderBy('name').execute(),
  );

  app.post(PATH, { config, schema: { summary: 'Add an emergency contact', ...saving } }, ({ body }) =>
    db
      .insertInto('emergency_contacts')
      .values({ id: randomUUID(), ...columnsOf(body) })
      .returning(FIELDS)
      .executeTakeFirstOrThrow(),
  );

  app.put(
    `${PATH}/:id`,
    {
      config,
      schema: { summary: 'Change an emergency contact', params: z.object({ id: idSchema }), ...saving },
    },
    ({ params, body }) =>
      db
        .updateTable('emergency_contacts')
        .set(columnsOf(body))
        .where('id', '=', params.id)
        .returning(FIELDS)
        .executeTakeFirstOrThrow(() => notFound('emergency contact')),
  );

  addDeleteRoute(app, db, { path: PATH, table: 'emergency_contacts', noun: 'emergency contact' });
}
