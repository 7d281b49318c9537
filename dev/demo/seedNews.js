import { DAY_MS } from '@milepost/rules/chinaTime';
import { expectSuccess } from '@milepost/test/support/apiClient';
import { drawCarWash, drawParcel, drawPolishedCar, drawShield } from './pictures/motifs.js';
import { uploadPicture } from './pictures/uploadPicture.js';

// The carousel writes the title over the left half of a cover.
const COVER_LAYOUT = { motifX: 930, motifScale: 0.72 };

function listArticles([carWash]) {
  return [
    {
      title: 'Get your car ready for the holiday drive',
      body: 'A long drive is hard on oil, brakes and tyres. Partner workshops have extra slots this month, and several have a coupon waiting.\n\nOrder in the app, drive in when it suits you, and pay at the shop once the work is done.',
      cover: [drawPolishedCar, 'deepOrange'],
      link: { type: 'category', kind: 'vehicle' },
    },
    {
      title: '10% off your first wash at Bayside',
      body: 'Bayside Car Care in Nanshan welcomes new customers with 10% off any order of ¥50 or more.\n\nThere is one coupon per customer, while they last.',
      cover: [drawCarWash, 'deepBlue'],
      link: { type: 'coupon', id: carWash.coupons[0].id },
    },
    {
      title: 'Parcels picked up at your door',
      body: 'Choose a two-hour slot and a post station collects your parcel. Documents start at ¥10.\n\nThe courier weighs the parcel at pickup, and you see the final fee before you give your code.',
      cover: [drawParcel, 'deepGreen'],
      link: { type: 'category', kind: 'mailing' },
    },
    {
      title: 'Never miss an insurance renewal',
      body: 'Add the end date of your policy under My cars, and Home reminds you 30 days ahead.\n\nThe same page keeps track of inspections and services.',
      cover: [drawShield, 'deepIndigo'],
      link: { type: 'category', kind: 'insurance' },
    },
  ];
}

export async function seedNews({ administrator, merchants, nowMs }) {
  for (const [index, { cover, ...article }] of listArticles(merchants).entries()) {
    const coverKey = await uploadPicture(administrator, cover, COVER_LAYOUT);
    const publishedAt = new Date(nowMs - (1 + index * 4) * DAY_MS).toISOString();
    await expectSuccess(
      administrator.api.post('/admin/news', { ...article, coverKey, publishedAt }),
    );
  }
}
