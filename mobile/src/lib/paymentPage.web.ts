export { visitProviderPage as visitPaymentPage } from './providerPage';
