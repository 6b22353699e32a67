import { AdminScreen } from '../screens/admin/AdminScreen.js';
import { CompanySettingsScreen } from '../screens/admin/CompanySettingsScreen.js';
import { ImportScreen } from '../screens/admin/ImportScreen.js';
import { PriceListEditorScreen } from '../screens/admin/PriceListEditorScreen.js';
import { PriceListsScreen } from '../screens/admin/PriceListsScreen.js';
import { ProductFormScreen } from '../screens/admin/ProductFormScreen.js';
import { ProductsScreen } from '../screens/admin/ProductsScreen.js';
import { UserFormScreen } from '../screens/admin/UserFormScreen.js';
import { UsersScreen } from '../screens/admin/UsersScreen.js';

/** Reached from More, and from the set-up checklist on the Catalogue tab. */
export const ADMIN_SCREENS = {
  Admin: AdminScreen,
  CompanySettings: CompanySettingsScreen,
  Import: ImportScreen,
  PriceListEditor: PriceListEditorScreen,
  PriceLists: PriceListsScreen,
  ProductForm: ProductFormScreen,
  Products: ProductsScreen,
  UserForm: UserFormScreen,
  Users: UsersScreen,
};
