import {schemaLimits} from './generated/schemas';

/** Returns the OpenAPI constraints of one field of a request schema. */
export function getFieldLimits(schemaName, field) {
  const limits = schemaLimits[schemaName]?.[field];
  if (limits === undefined) {
    throw new Error(`Request schema ${schemaName} has no field ${field}`);
  }
  return limits;
}
