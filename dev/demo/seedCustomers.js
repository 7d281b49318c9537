import { addDaysToDate } from '@milepost/rules/chinaTime';
import { expectSuccess } from '@milepost/test/support/apiClient';
import { createAddress, createCar } from '@milepost/test/support/factories';

export const BACKGROUND_CUSTOMERS = [
  { contactName: 'Li Wei', car: { plate: '粤B7K218', brand: 'Honda', model: 'Civic' } },
  { contactName: 'Wang Fang', car: { plate: '粤BF30977', brand: 'BYD', model: 'Qin Plus' } },
  { contactName: 'Zhang Jun', car: { plate: '粤B56Q02', brand: 'Volkswagen', model: 'Lavida' } },
  { contactName: 'Liu Yan', car: { plate: '粤BD88163', brand: 'Tesla', model: 'Model Y' } },
  { contactName: 'Huang Lei', car: { plate: '粤A3M955', brand: 'Nissan', model: 'Sylphy' } },
  { contactName: 'Zhou Min', car: { plate: '粤S920XT', brand: 'Geely', model: 'Emgrand' } },
  { contactName: 'Wu Hao', car: { plate: '粤ZH318港', brand: 'Toyota', model: 'Alphard' } },
  { contactName: 'Lin Jing', car: { plate: '粤BA51720', brand: 'XPeng', model: 'G6' } },
];

export async function seedBackgroundCustomer(customer, { contactName, car }) {
  return {
    ...customer,
    car: await createCar(customer, car),
    address: await createAddress(customer, { contactName, contactPhone: customer.phone }),
  };
}

/** Gives the customer test login two cars with reminders and history, and two addresses. */
export async function seedMainCustomer(customer, today) {
  const registrationMonth = addDaysToDate(today, 210 - 8 * 365).slice(0, 7);
  const car = await createCar(customer, {
    year: Number(registrationMonth.slice(0, 4)),
    mileageKm: 67_200,
    registrationMonth,
    insuranceEndDate: addDaysToDate(today, 12),
    maintenanceIntervalKm: 5000,
    maintenanceIntervalMonths: 6,
  });
  await expectSuccess(
    customer.api.post(`/cars/${car.id}/history`, {
      title: 'Two new front tyres',
      shopName: 'Dealer workshop',
      date: addDaysToDate(today, -98),
      costCents: 86_000,
      mileageKm: 64_150,
    }),
  );
  await createCar(customer, {
    plate: '粤BD12345',
    brand: 'BYD',
    model: 'Dolphin',
    year: 2025,
    mileageKm: 9120,
  });

  const address = await createAddress(customer, {
    contactPhone: customer.phone,
    lat: 22.5389,
    lng: 113.9452,
  });
  await createAddress(customer, {
    contactName: 'Chen Guoping',
    regionCode: '510107',
    detail: '21 Yulin South Road, Unit 301',
  });
  return { ...customer, car, address };
}
