import type { messages as english } from '../en/messages';

export const messages: typeof english = {
  title: 'Mensajes',
  urgent: 'Urgente',
  unread: 'Nuevo',
  open: 'Abrir',
  acknowledge: 'Entendido',
  moreUrgent_one: '{{count}} mensaje urgente más',
  moreUrgent_other: '{{count}} mensajes urgentes más',
  channels: { normal: 'Novedades', urgent: 'Mensajes urgentes' },
  feed: {
    emptyTitle: 'Aún no hay mensajes',
    emptyMessage: 'Aquí verás las indicaciones y alertas de la obra, incluso sin señal.',
  },
  history: {
    emptyTitle: 'Avisa a todos a la vez',
    emptyMessage:
      'Envía indicaciones o una alerta a los conductores de este proyecto y mira quién la leyó.',
    readBy: 'Leído por {{readCount}} de {{recipientCount}}',
    noRecipients: 'No había conductores asignados al enviarlo',
    recipients: 'Quién lo leyó',
    notRead: 'Sin leer',
    read: 'Leído',
  },
  composer: {
    title: 'Nuevo mensaje',
    text: 'Mensaje',
    placeholder: 'La entrada sur está cerrada. Usen la entrada norte.',
    required: 'Escribe un mensaje.',
    tooLong: 'Un mensaje puede tener hasta 1000 caracteres.',
    length: '{{length, number}} de {{maxLength, number}} caracteres',
    urgentHint: 'Queda en la pantalla Hoy de cada conductor hasta que lo lea.',
    audience_one: 'Llega a {{count}} conductor asignado a este proyecto hoy o más adelante.',
    audience_other:
      'Llega a los {{count}} conductores asignados a este proyecto hoy o más adelante.',
    noAudience:
      'No hay conductores asignados a este proyecto hoy ni más adelante, así que nadie lo recibirá.',
    send: 'Enviar mensaje',
    sendUrgent: 'Enviar mensaje urgente',
  },
};
