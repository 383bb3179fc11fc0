export { PetScreen as default } from '../../../../features/pet/pet-screen';
