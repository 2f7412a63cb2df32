package auth

import (
	"crypto/rand"
	"strings"
	"unicode"
)

const (
	codeLength = 8
	// codeAlphabet omits the look-alikes 0, O, 1 and I. Its 32 characters divide a byte's range evenly.
	codeAlphabet = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
)

// GenerateCode returns a random code for a person to type, as in an invitation or a password reset.
func GenerateCode() string {
	code := make([]byte, codeLength)
	rand.Read(code)
	for index, randomByte := range code {
		code[index] = codeAlphabet[int(randomByte)%len(codeAlphabet)]
	}
	return string(code)
}

// NormalizeCode returns a typed code in upper case, without spaces or hyphens.
func NormalizeCode(typed string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsSpace(character) || character == '-' {
			return -1
		}
		return unicode.ToUpper(character)
	}, typed)
}
