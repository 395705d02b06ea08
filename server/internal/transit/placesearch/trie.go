package placesearch

import (
	"sort"
	"strings"
	"unicode/utf8"
)

// trie indexes a suffixList by character, for the hundreds of prefix look-ups of one typo search.
type trie struct {
	suffixes suffixList
	// nodes starts with the root. A node's children are adjacent, and sorted by character.
	nodes []trieNode
}

// trieNode is one prefix. Its other fields are half-open ranges of trie.nodes and trie.suffixes.
type trieNode struct {
	character              rune
	childStart, childEnd   int32
	suffixStart, suffixEnd int32
}

func newTrie(suffixes suffixList) *trie {
	result := &trie{suffixes: suffixes, nodes: make([]trieNode, 1, 1+countPrefixes(suffixes))}
	result.getRoot().suffixEnd = int32(len(suffixes))
	result.addDescendants(0, 0)
	return result
}

// countPrefixes returns the number of distinct non-empty prefixes of suffixes.
func countPrefixes(suffixes suffixList) int {
	count, previous := 0, ""
	for _, current := range suffixes {
		for prefix := current.text; !strings.HasPrefix(previous, prefix); count++ {
			_, size := utf8.DecodeLastRuneInString(prefix)
			prefix = prefix[:len(prefix)-size]
		}
		previous = current.text
	}
	return count
}

// addDescendants expands the node whose prefix has prefixLength bytes.
func (t *trie) addDescendants(nodeIndex int32, prefixLength int) {
	node := t.nodes[nodeIndex]
	node.childStart = int32(len(t.nodes))
	for index := node.suffixStart; index < node.suffixEnd; index++ {
		character, size := utf8.DecodeRuneInString(t.suffixes[index].text[prefixLength:])
		if size == 0 {
			continue
		}
		if len(t.nodes) == int(node.childStart) || t.nodes[len(t.nodes)-1].character != character {
			t.nodes = append(t.nodes, trieNode{character: character, suffixStart: index})
		}
		t.nodes[len(t.nodes)-1].suffixEnd = index + 1
	}
	node.childEnd = int32(len(t.nodes))
	t.nodes[nodeIndex] = node
	for child := node.childStart; child < node.childEnd; child++ {
		t.addDescendants(child, prefixLength+utf8.RuneLen(t.nodes[child].character))
	}
}

func (t *trie) getRoot() *trieNode {
	return &t.nodes[0]
}

func (t *trie) getChildren(node *trieNode) []trieNode {
	return t.nodes[node.childStart:node.childEnd]
}

// findDescendant follows text from node, and returns nil if no suffix continues that way.
func (t *trie) findDescendant(node *trieNode, text string) *trieNode {
	for _, character := range text {
		children := t.getChildren(node)
		index := sort.Search(len(children), func(index int) bool { return children[index].character >= character })
		if index == len(children) || children[index].character != character {
			return nil
		}
		node = &children[index]
	}
	return node
}

// selectSuffixes returns the suffixes that start with node's prefix followed by text.
func (t *trie) selectSuffixes(node *trieNode, text string) suffixList {
	if node = t.findDescendant(node, text); node == nil {
		return nil
	}
	return t.suffixes[node.suffixStart:node.suffixEnd]
}
