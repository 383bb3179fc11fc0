export { WeightLogScreen as default } from '../../../features/weight/weight-log-screen';
