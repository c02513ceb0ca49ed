/** How parcels are drawn over each base layer. */
export const parcelStyles = {
  street: {
    outline: { strokeColor: '#64789b', strokeWidth: 0.8, fillColor: 'rgba(176, 190, 160, 0.2)' },
    candidate: { strokeColor: '#2563eb', strokeWidth: 2, fillColor: 'rgba(54, 170, 255, 0.25)' },
    selected: { strokeColor: '#36aaff', strokeWidth: 3.5, fillColor: 'rgba(29, 78, 216, 0.82)' },
    label: { color: '#334155' },
    referenceLabel: { color: '#ffffff', backgroundColor: '#466edf' },
  },
  aerial: {
    outline: { strokeColor: '#fef3c7', strokeWidth: 1.1, fillColor: 'rgba(14, 34, 63, 0.08)' },
    candidate: { strokeColor: '#39dfff', strokeWidth: 2, fillColor: 'rgba(54, 170, 255, 0.25)' },
    selected: { strokeColor: '#39dfff', strokeWidth: 3.5, fillColor: 'rgba(29, 78, 216, 0.4)' },
    label: { color: '#ffffff', backgroundColor: 'rgba(8, 17, 31, 0.55)' },
    referenceLabel: { color: '#ffffff', backgroundColor: '#1d4ed8' },
  },
};

export type PolygonStyle = (typeof parcelStyles)['street']['outline'];

export const mapColors = {
  marker: '#2563eb',
  markerBorder: '#ffffff',
  attribution: 'rgba(255, 255, 255, 0.88)',
};
