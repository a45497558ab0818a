export { FavouritesScreen as default } from '../../src/screens/FavouritesScreen';
