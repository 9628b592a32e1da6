import { changeCustomer, createCustomer, pageOfCustomers } from "../services/customers/customerService.js";

export const list = ({ scope, query }) => pageOfCustomers(scope, query);
export const read = ({ scope, id }) => scope.customers.find(id);
export const create = ({ scope, body }) => createCustomer(scope, body);
export const change = ({ scope, id, body }) => changeCustomer(scope, id, body);
