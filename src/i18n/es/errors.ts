import type { errors as english } from '../en/errors';

export const errors: typeof english = {
  offline: 'No tienes conexión. Conéctate a internet e inténtalo de nuevo.',
  timeout: 'Está tardando más de lo normal. Revisa tu conexión e inténtalo de nuevo.',
  unknown: 'Algo salió mal. Inténtalo de nuevo.',
  validation_failed: 'Algunos datos no son válidos. Revísalos e inténtalo de nuevo.',
  unauthorized: 'Tu sesión se cerró. Vuelve a iniciar sesión para continuar.',
  invalid_code: 'El código es incorrecto o ha caducado.',
  invalid_credentials: 'El correo y la contraseña no coinciden.',
  plan_required: 'Necesitas un plan para añadir esto.',
  guide_locked: 'Desbloquea esta guía para ver sus lugares.',
  not_found: 'Esto ya no existe. Puede que se haya eliminado.',
  conflict: 'Esto cambió mientras tanto. Actualiza e inténtalo de nuevo.',
  retry_limit_reached: 'Ya lo intentamos tres veces. Añade una captura o busca por nombre.',
  file_too_large: 'Archivo demasiado grande. El límite es de 20 MB.',
  image_too_large: 'La imagen tiene demasiados píxeles. Recórtala e inténtalo de nuevo.',
  request_too_large: 'Es demasiado para enviarlo de una vez. Prueba con algo más corto.',
  unsupported_file_type:
    'No podemos usar ese tipo de archivo. Las capturas deben ser imágenes; los documentos de viaje también pueden ser PDF.',
  unreadable_file: 'El archivo está dañado y no se puede abrir.',
  unsupported_link: 'Ese enlace no es de un video de TikTok, Instagram o YouTube.',
  unreadable_maps_link:
    'Ese enlace de mapas no incluye una ubicación. Mueve el mapa hasta el lugar.',
  unreadable_itinerary: 'No encontramos un plan por días en ese texto.',
  purchase_refused: 'No pudimos verificar esa compra.',
  limit_exceeded: 'No caben más. Elimina los que ya no necesites e inténtalo de nuevo.',
  account_locked: 'Demasiados intentos fallidos. Espera 10 minutos para iniciar sesión.',
  quota_exceeded: 'Límite mensual alcanzado',
  rate_limited: 'Demasiados intentos seguidos. Espera un poco e inténtalo de nuevo.',
  internal_error: 'Algo falló de nuestro lado. Inténtalo de nuevo.',
  email_unavailable: 'Ahora no podemos enviar correos. Inténtalo en unos minutos.',
  service_unavailable: 'Bitepin no está disponible ahora. Inténtalo en un momento.',
};
