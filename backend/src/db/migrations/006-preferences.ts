import type { Db } from '../tables'
import { addColumn } from './steps'

export const up = (db: Db) => addColumn(db, 'users', 'preferences', 'text')
