// Package leave holds leave types, requests and balances.
//
// A balance is the sum of its ledger. Entries that record an event, such as an approval or an
// adjustment, are stored. The allowance and the carry-over are derived on every read, so a
// year's balance exists without a write and year end needs no job.
//
// Every write to a member's requests or ledger holds that member's row lock.
package leave

import "gorm.io/gorm"

// Service implements the leave operations of the API.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service that stores its data in db.
func NewService(db *gorm.DB) *Service { return &Service{db: db} }
