package httpapi

import (
	"github.com/shopspring/decimal"

	"crewline/internal/database"
	"crewline/internal/money"
	"crewline/internal/openapi"
)

func toPageRequest(limit *int, cursor *string) database.PageRequest {
	return database.PageRequest{Limit: valueOrZero(limit), Cursor: valueOrZero(cursor)}
}

// mapSlice never returns nil, so an empty list is encoded as [] and not as null.
func mapSlice[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

func mapPointer[From, To any](value *From, convert func(From) To) *To {
	if value == nil {
		return nil
	}
	return new(convert(*value))
}

// convertEnum converts an optional enum between its generated type and its model type.
func convertEnum[To, From ~string](value *From) *To {
	return mapPointer(value, func(from From) To { return To(from) })
}

func convertEnums[To, From ~string](values []From) []To {
	return mapSlice(values, func(from From) To { return To(from) })
}

func valueOr[Value any](value *Value, fallback Value) Value {
	if value == nil {
		return fallback
	}
	return *value
}

func valueOrZero[Value any](value *Value) Value {
	var zero Value
	return valueOr(value, zero)
}

// roundToHundredths converts a JSON number of days or hours to the precision in which they are stored.
func roundToHundredths(value float64) decimal.Decimal { return decimal.NewFromFloat(value).Round(2) }

func toMoneyTotalResponse(total money.Total) openapi.MoneyTotal {
	return openapi.MoneyTotal{Currency: total.Currency, Amount: money.Format(total.Amount, total.Currency)}
}
