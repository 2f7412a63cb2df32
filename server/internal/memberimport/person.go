package memberimport

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/shopspring/decimal"

	"crewline/internal/civil"
	"crewline/internal/mailaddress"
	"crewline/internal/model"
)

const (
	maxTextLength = 80
	maxDays       = 366
)

var (
	daysPattern       = regexp.MustCompile(`(?i)^(\d{0,6}(?:[.,]\d{1,20})?(?:e[+-]?0?\d)?) ?(?:d|days?|tage?|días?)?$`)
	bracketedPattern  = regexp.MustCompile(`<([^<>]+)>$`)
	emptyPlaceholders = []string{"-", "–", "—", "n/a", "#n/a", "null"}
)

// Balance holds a person's totals of one leave type for this year. A nil total stays as it is.
type Balance struct {
	LeaveType model.LeaveType
	Entitled  *decimal.Decimal
	Used      *decimal.Decimal
}

// person is one parsed row. An empty or nil value means that the file says nothing about that field.
type person struct {
	source       record
	email        string
	displayName  string
	role         model.Role
	team         string
	managerEmail string
	hireDate     *civil.Date
	balances     []Balance
}

// personParser turns records into people and collects the errors in their cells.
type personParser struct {
	layout     layout
	leaveTypes []model.LeaveType
	dates      dateParser
	errors     *rowErrors
}

// parsePeople leaves out rows whose email is missing, invalid or repeated.
func (p personParser) parsePeople(records []record) []person {
	hireDates := make([]string, len(records))
	for index, row := range records {
		hireDates[index] = p.getCell(row, fieldHireDate).text
	}
	p.dates.order = cmp.Or(p.dates.order, inferDateOrder(hireDates))

	people := make([]person, 0, len(records))
	seenEmails := map[string]bool{}
	for _, row := range records {
		parsed := p.parsePerson(row)
		if seenEmails[parsed.email] {
			p.errors.add(p.getCell(row, fieldEmail), CodeDuplicateEmail)
		} else if parsed.email != "" {
			seenEmails[parsed.email] = true
			people = append(people, parsed)
		}
	}
	return people
}

func (p personParser) parsePerson(row record) person {
	// An unquoted delimiter inside a value shifts every later cell into the wrong column.
	if len(row.cells) > len(p.layout.header) {
		p.errors.add(cell{rowNumber: row.number, text: row.cells[len(row.cells)-1]}, CodeExtraCells)
	}
	emailCell := p.getCell(row, fieldEmail)
	if emailCell.text == "" {
		p.errors.add(emailCell, CodeMissingEmail)
	}
	return person{
		source:       row,
		email:        p.parseEmail(emailCell),
		displayName:  p.parseText(p.buildNameCell(row)),
		role:         p.parseRole(p.getCell(row, fieldRole)),
		team:         p.parseText(p.getCell(row, fieldTeam)),
		managerEmail: p.parseEmail(p.getCell(row, fieldManagerEmail)),
		hireDate:     p.parseHireDate(p.getCell(row, fieldHireDate)),
		balances:     p.parseBalances(row),
	}
}

func (p personParser) getCell(row record, column field) cell {
	return clearPlaceholder(p.layout.getCell(row, columnKey{field: column}))
}

func clearPlaceholder(source cell) cell {
	if slices.Contains(emptyPlaceholders, strings.ToLower(source.text)) {
		source.text = ""
	}
	return source
}

// buildNameCell adds the first and last name to the name column, which in German
// files holds only the last name and in Spanish files only the first.
func (p personParser) buildNameCell(row record) cell {
	name, firstName, lastName := p.getCell(row, fieldName), p.getCell(row, fieldFirstName), p.getCell(row, fieldLastName)
	words := strings.FieldsFunc(name.text, func(character rune) bool { return character == ' ' || character == ',' })
	paddedName := " " + strings.Join(words, " ") + " "
	if !strings.Contains(paddedName, " "+firstName.text+" ") {
		name.text = firstName.text + " " + name.text
	}
	if !strings.Contains(paddedName, " "+lastName.text+" ") {
		name.text += " " + lastName.text
	}
	name.text = normalizeCell(name.text)
	name.title = cmp.Or(name.title, lastName.title, firstName.title)
	return name
}

// parseEmail also accepts the forms that mail programs copy: "Ana <ana@example.com>" and "mailto:ana@example.com".
func (p personParser) parseEmail(source cell) string {
	email := source.text
	if parts := bracketedPattern.FindStringSubmatch(email); parts != nil {
		email = parts[1]
	}
	email = strings.TrimPrefix(mailaddress.Normalize(email), "mailto:")
	if source.text != "" && !mailaddress.IsValid(email) {
		p.errors.add(source, CodeInvalidEmail)
		return ""
	}
	return email
}

func (p personParser) parseText(source cell) string {
	if utf8.RuneCountInString(source.text) > maxTextLength {
		p.errors.add(source, CodeTooLong)
		return ""
	}
	if strings.ContainsRune(source.text, utf8.RuneError) || strings.ContainsFunc(source.text, unicode.IsControl) {
		p.errors.add(source, CodeUnreadableText)
		return ""
	}
	return source.text
}

func (p personParser) parseRole(source cell) model.Role {
	role, isKnown := rolesByName[toLookupKey(source.text)]
	if source.text != "" && !isKnown {
		p.errors.add(source, CodeInvalidRole)
	}
	return role
}

func (p personParser) parseHireDate(source cell) *civil.Date {
	if source.text == "" {
		return nil
	}
	date, errorCode := p.dates.parseDate(source.text)
	if errorCode != "" {
		p.errors.add(source, errorCode)
		return nil
	}
	return &date
}

func (p personParser) parseBalances(row record) []Balance {
	var balances []Balance
	for _, leaveType := range p.leaveTypes {
		entitledCell := p.layout.getCell(row, columnKey{fieldEntitled, leaveType.ID})
		usedCell := p.layout.getCell(row, columnKey{fieldUsed, leaveType.ID})
		balance := Balance{LeaveType: leaveType, Entitled: p.parseDays(entitledCell), Used: p.parseDays(usedCell)}
		if balance.Entitled != nil && leaveType.AnnualDays == nil {
			p.errors.add(entitledCell, CodeUncappedLeaveType)
		} else if balance.Entitled != nil || balance.Used != nil {
			balances = append(balances, balance)
		}
	}
	return balances
}

// parseDays reads a comma or a point as the decimal mark, since a valid count never has a thousands separator.
func (p personParser) parseDays(source cell) *decimal.Decimal {
	if clearPlaceholder(source).text == "" {
		return nil
	}
	if parts := daysPattern.FindStringSubmatch(source.text); parts != nil {
		days, err := decimal.NewFromString(strings.Replace(parts[1], ",", ".", 1))
		if err == nil && days.LessThanOrEqual(decimal.NewFromInt(maxDays)) {
			return new(days.Round(2))
		}
	}
	p.errors.add(source, CodeInvalidDays)
	return nil
}
