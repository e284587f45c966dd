import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  offline: 'Sin conexión. Ves lo guardado en el teléfono.',
  offlineWithChanges_one: 'Sin conexión. 1 cambio se enviará después.',
  offlineWithChanges_other: 'Sin conexión. {{count}} cambios se enviarán después.',
  refused_one: 'No se pudo guardar 1 cambio',
  refused_other: 'No se pudieron guardar {{count}} cambios',
  refusedTitle: 'Sin guardar',
  storageFailed: 'No pudimos guardar en este teléfono. Libera espacio.',
  undoTooLate: 'Ya no se puede deshacer.',
};
