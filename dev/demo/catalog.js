import * as motifs from './pictures/motifs.js';

export const PRODUCTS = {
  handWash: {
    kind: 'vehicle',
    title: 'Hand wash and wax',
    description: 'Foam wash, wheels, interior vacuum and a hand-applied wax. About 45 minutes.',
    priceCents: 10_000,
    drawMotif: motifs.drawCarWash,
  },
  expressWash: {
    kind: 'vehicle',
    title: 'Express wash',
    description: 'An outside wash and dry while you wait. About 15 minutes.',
    priceCents: 3500,
    drawMotif: motifs.drawCar,
  },
  ceramicCoat: {
    kind: 'vehicle',
    title: 'Ceramic coating',
    description:
      'Paint correction and a two-layer coat that lasts a year. Leave the car with us for the day.',
    priceCents: 88_000,
    drawMotif: motifs.drawPolishedCar,
  },
  oilChange: {
    kind: 'vehicle',
    title: 'Full synthetic oil change',
    description:
      'Up to 4 litres of 5W-30, a new filter and a check of all fluids. About 40 minutes.',
    priceCents: 32_800,
    drawMotif: motifs.drawOilCan,
  },
  brakeCheck: {
    kind: 'vehicle',
    title: 'Brake check',
    description: 'We measure pads and discs, test the fluid and show you what we find.',
    priceCents: 6000,
    drawMotif: motifs.drawBrake,
  },
  airConditioning: {
    kind: 'vehicle',
    title: 'Air conditioning clean',
    description: 'Evaporator cleaning and a new cabin filter. Gets rid of the damp smell.',
    priceCents: 16_800,
    drawMotif: motifs.drawSnowflake,
  },
  inspection: {
    kind: 'vehicle',
    title: 'Inspection, done for you',
    description:
      'We check the car, take it to the test station and bring back the mark. Station fees are included.',
    priceCents: 26_000,
    drawMotif: motifs.drawChecklist,
  },
  alignment: {
    kind: 'vehicle',
    title: 'Four-wheel alignment',
    description: 'Laser alignment with a printed report of before and after. About an hour.',
    priceCents: 16_000,
    drawMotif: motifs.drawTyre,
  },
  tyre: {
    kind: 'shop',
    title: 'Touring tyre 205/55 R16',
    description:
      'A quiet tyre with good wet grip. Fitting, a new valve and balancing are included.',
    priceCents: 42_900,
    drawMotif: motifs.drawTyre,
  },
  battery: {
    kind: 'shop',
    title: '60 Ah starter battery',
    description: 'Maintenance-free, with a two-year warranty. We fit it and recycle the old one.',
    priceCents: 45_900,
    drawMotif: motifs.drawBattery,
  },
  wipers: {
    kind: 'shop',
    title: 'Wiper blades, pair',
    description: 'Frameless blades in your car’s size, fitted at the counter.',
    priceCents: 6900,
    drawMotif: motifs.drawWipers,
  },
  screenWash: {
    kind: 'shop',
    title: 'Screen wash, 2 L',
    description: 'Ready mixed. Clears insects and road film without streaks.',
    priceCents: 1990,
    drawMotif: motifs.drawOilCan,
  },
  compulsoryCover: {
    kind: 'insurance',
    title: 'Compulsory cover renewal',
    description:
      'One year of compulsory traffic insurance for a family car. Bring the vehicle licence and your ID.',
    priceCents: 95_000,
    drawMotif: motifs.drawShield,
  },
  roadsideCover: {
    kind: 'insurance',
    title: 'Roadside assistance, 1 year',
    description: 'Towing up to 100 km, jump starts and tyre changes, day and night.',
    priceCents: 9900,
    drawMotif: motifs.drawCar,
  },
  passengerCover: {
    kind: 'insurance',
    title: 'Driver and passenger cover',
    description: 'Accident cover for everyone in the car, for one year.',
    priceCents: 18_800,
    drawMotif: motifs.drawChecklist,
  },
  box: {
    kind: 'mailing',
    title: 'Shipping box, medium',
    description: 'A double-walled box, 35 × 25 × 20 cm, with tape and padding.',
    priceCents: 800,
    drawMotif: motifs.drawParcel,
  },
  envelopes: {
    kind: 'mailing',
    fulfilment: 'delivered',
    title: 'Padded envelopes, 10',
    description: 'Waterproof A4 envelopes for documents and small parts.',
    priceCents: 1500,
    drawMotif: motifs.drawEnvelope,
  },
  videoPass: {
    kind: 'video',
    title: 'In-car video pass, 1 year',
    description: 'Films, series and cartoons for the back seat. We activate it at the counter.',
    priceCents: 19_800,
    drawMotif: motifs.drawTelevision,
  },
  dashCamera: {
    kind: 'video',
    fulfilment: 'delivered',
    title: '4K dash camera',
    description: 'Night vision, parking mode and a 64 GB card.',
    priceCents: 39_900,
    drawMotif: motifs.drawDashCamera,
  },
  dataPlan: {
    kind: 'telecom',
    title: 'Car data plan, 100 GB',
    description: 'A data SIM for navigation and music, valid for a year. Bring your ID.',
    priceCents: 12_000,
    drawMotif: motifs.drawPhone,
  },
  hotspot: {
    kind: 'telecom',
    fulfilment: 'delivered',
    title: 'In-car Wi-Fi hotspot',
    description: 'Connects up to eight devices and runs from the 12 V socket.',
    priceCents: 15_900,
    drawMotif: motifs.drawRouter,
  },
};

export const COUPONS = {
  welcome: { title: 'New customer coupon', type: 'percent', value: 10, minSpendCents: 5000 },
  service: { title: 'Service season saving', type: 'amount', value: 3000, minSpendCents: 20_000 },
  members: { title: 'Members’ month', type: 'percent', value: 15, minSpendCents: 15_000 },
  counter: { title: 'Counter discount', type: 'amount', value: 500, minSpendCents: 1500 },
};
