import { DataSource } from 'typeorm';
import { createDataSourceOptions } from './data-source-options';

const { DATABASE_URL } = process.env;
if (!DATABASE_URL) throw new Error('DATABASE_URL must be set to run the TypeORM CLI');

export const dataSource = new DataSource(createDataSourceOptions(DATABASE_URL));
