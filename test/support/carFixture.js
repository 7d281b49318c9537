import { expectSuccess } from './apiClient.js';
import {
  createCar,
  fulfilOrder,
  placeOrder,
  publishProduct,
  registerCustomer,
} from './factories.js';

/** Registers a customer with one car. Each action occurs 1 ms after the previous one. */
export async function createCarFixture(testServer, merchant, carFields) {
  const customer = await registerCustomer(testServer);
  const { id: carId } = await createCar(customer, carFields);
  const carPath = `/cars/${carId}`;
  const historyPath = `${carPath}/history`;

  function sendRequest(method, path, body) {
    testServer.clock.advanceTime(1);
    return expectSuccess(customer.api[method](path, body));
  }

  async function placeCarOrder() {
    const product = await publishProduct(merchant, { kind: 'vehicle', title: 'Oil change' });
    return placeOrder(customer, product, { carId });
  }

  async function completeCarOrder(mileageKm) {
    const order = await placeCarOrder();
    testServer.clock.advanceTime(1);
    return fulfilOrder(merchant, order, { mileageKm });
  }

  return {
    api: customer.api,
    carPath,
    historyPath,
    placeCarOrder,
    completeCarOrder,
    getCar: () => sendRequest('get', carPath),
    updateCar: (changes) => sendRequest('patch', carPath, changes),
    listHistory: (query = '') => sendRequest('get', historyPath + query),
    addEntry: (fields) => sendRequest('post', historyPath, { title: 'New tyres', ...fields }),
    updateEntry: ({ id }, changes) => sendRequest('patch', `${historyPath}/${id}`, changes),
    deleteEntry: ({ id }) => sendRequest('delete', `${historyPath}/${id}`),
  };
}
