import type { map as english } from '../en/map';

export const map: typeof english = {
  title: 'Mapa en vivo',
  fleetTitle: 'Tus camiones',
  label: 'Mapa de camiones y sitios',
  unavailable: 'El mapa no está disponible en esta versión de la app.',
  cluster: '{{count}} camiones aquí. Acercar',
  marker: 'Camión {{number}}, {{status}}',
  showList: 'Ver lista',
  showMap: 'Ver mapa',
  fitAll: 'Ver todos los camiones',
  reconnecting: 'Reconectando. Las posiciones pueden estar atrasadas.',
  search: 'Camión, conductor o flota',
  seenAgo: 'Visto hace {{duration}}',
  neverSeen: 'Aún sin posición',
  statusDuration: 'Desde hace {{duration}}',
  longWait: {
    truck: 'El camión {{number}} lleva más de {{minutes}} min esperando',
    trucks: '{{count}} camiones llevan más de {{minutes}} min esperando',
    filter: 'En espera',
  },
  unplaced_one: '{{count}} camión aún no tiene posición',
  unplaced_other: '{{count}} camiones aún no tienen posición',
  empty: {
    title: 'No hay camiones en turno',
    message: 'Un camión aparece aquí en cuanto su conductor inicia el turno.',
    filtered: 'Ningún camión coincide con este filtro ahora.',
    requestTrucks: 'Pedir camiones',
  },
  sheet: {
    noSignalReason: 'Teléfono apagado o sin cobertura',
    lastStatus: 'Último estado: {{status}}, hace {{duration}}',
    waiting: 'Esperando desde hace {{duration}}',
    load: '{{quantity}} de {{material}} hacia {{site}}',
    tickets: 'Boletas de hoy',
    noTickets: 'Aún no hay cargas hoy.',
  },
};
