package app

// addSalesServices builds the account, payment, order, ticket, invoice and feedback services, and
// adds their jobs.
func (*App) addSalesServices() error {
	return nil
}
