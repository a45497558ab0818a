export { OrderScreen as default } from '../../../src/screens/order/OrderScreen';
