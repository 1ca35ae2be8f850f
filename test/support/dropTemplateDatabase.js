import { dropDatabase } from '../../dev/server/databases.js';

export default function dropTemplateDatabase() {
  return dropDatabase(process.env.TEMPLATE_DATABASE_URL);
}
