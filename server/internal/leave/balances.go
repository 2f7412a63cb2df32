package leave

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"crewline/internal/auth"
	"crewline/internal/memberaccess"
	"crewline/internal/model"
)

// Balance is one member's days of one leave type in one year. Entitled is nil for an uncapped type.
type Balance struct {
	MemberID      uuid.UUID
	LeaveTypeID   uuid.UUID
	LeaveTypeName string
	Year          int
	Entitled      *decimal.Decimal
	Used          decimal.Decimal
	Pending       decimal.Decimal
}

// GetAvailable returns the days that can still be requested, or nil for an uncapped type. It may be negative.
func (b Balance) GetAvailable() *decimal.Decimal {
	if b.Entitled == nil {
		return nil
	}
	return new(b.Entitled.Sub(b.Used).Sub(b.Pending))
}

// ListBalances is LoadBalances outside a transaction.
func (s *Service) ListBalances(ctx context.Context, actor auth.Actor, memberID uuid.UUID, year int) ([]Balance, error) {
	return LoadBalances(s.db.WithContext(ctx), actor, memberID, year)
}

// LoadBalances returns the balances of a member whom the actor may read, in the order of the leave types.
// An archived type is listed only for a year in which it has used or pending days.
func LoadBalances(db *gorm.DB, actor auth.Actor, memberID uuid.UUID, year int) ([]Balance, error) {
	member, err := memberaccess.FetchReadableMember(db, actor, memberID)
	if err != nil {
		return nil, err
	}
	accounts, err := loadAccounts(db, actor, []model.Member{member})
	return listBalances(accounts, year), err
}

func listBalances(accounts []account, year int) []Balance {
	var balances []Balance
	for _, leaveAccount := range accounts {
		balance := leaveAccount.getBalance(year)
		if leaveAccount.leaveType.ArchivedAt == nil || !balance.Used.IsZero() || !balance.Pending.IsZero() {
			balances = append(balances, balance)
		}
	}
	return balances
}
