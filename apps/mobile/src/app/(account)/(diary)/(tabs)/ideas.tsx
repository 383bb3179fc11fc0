export { IdeasScreen as default } from '../../../../features/recommendations/ideas-screen';
